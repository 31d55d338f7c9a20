import type {
  Assessment,
  AssessmentKind,
  BloomLevel,
  CourseOutcome,
  MappingStrength,
} from '@sopan/domain/courses/types';
import { addCalendarDays } from '@sopan/domain/dates';
import type { Term } from '@sopan/domain/institution/types';

import { SEED_IDS } from '../ids';
import { getCyclicItem } from '../random';
import type { CourseEntry } from './catalogue';

type ItemTemplate = [label: string, maxMarks: number, coNumber: number, bloomLevel: BloomLevel];

interface AssessmentTemplate {
  id: string;
  name: string;
  kind: AssessmentKind;
  /** Counted from the start of the term. */
  dayIndex: number;
  weightPct: number;
  items: ItemTemplate[];
  /** Pairs of labels, of which a student answers one. */
  alternatives?: [string, string][];
}

const THEORY_TEMPLATES: AssessmentTemplate[] = [
  {
    id: 'quiz1',
    name: 'Quiz 1',
    kind: 'quiz',
    dayIndex: 18,
    weightPct: 10,
    items: [
      ['Q1', 5, 1, 1],
      ['Q2', 5, 1, 2],
      ['Q3', 10, 2, 2],
    ],
  },
  {
    id: SEED_IDS.eitherOrAssessment,
    name: 'Midterm 1',
    kind: 'midterm',
    dayIndex: 40,
    weightPct: 20,
    items: [
      ['Q1a', 4, 1, 1],
      ['Q1b', 6, 1, 2],
      ['Q2', 10, 2, 3],
      ['Q3', 10, 2, 3],
      ['Q4', 10, 3, 4],
      ['Q5', 10, 3, 4],
    ],
    alternatives: [
      ['Q2', 'Q3'],
      ['Q4', 'Q5'],
    ],
  },
  {
    id: 'assignment',
    name: 'Design assignment',
    kind: 'assignment',
    dayIndex: 58,
    weightPct: 10,
    items: [
      ['Q1', 10, 3, 5],
      ['Q2', 10, 5, 6],
    ],
  },
  {
    id: SEED_IDS.halfEnteredAssessment,
    name: 'Midterm 2',
    kind: 'midterm',
    dayIndex: 74,
    weightPct: 20,
    items: [
      ['Q1', 5, 2, 2],
      ['Q2', 5, 3, 3],
      ['Q3', 10, 4, 3],
      ['Q4', 10, 4, 4],
      ['Q5', 10, 5, 5],
      ['Q6', 10, 5, 6],
    ],
  },
  {
    id: 'endterm',
    name: 'End-term exam',
    kind: 'endterm',
    dayIndex: 114,
    weightPct: 40,
    items: [
      ['Q1', 20, 1, 2],
      ['Q2', 20, 2, 3],
      ['Q3', 20, 3, 3],
      ['Q4', 20, 4, 4],
      ['Q5', 20, 5, 5],
    ],
  },
];

const LAB_TEMPLATES: AssessmentTemplate[] = [
  {
    id: 'cycle1',
    name: 'Lab cycle 1',
    kind: 'lab',
    dayIndex: 28,
    weightPct: 20,
    items: [
      ['Work', 15, 1, 3],
      ['Viva', 5, 1, 2],
    ],
  },
  {
    id: 'cycle2',
    name: 'Lab cycle 2',
    kind: 'lab',
    dayIndex: 52,
    weightPct: 20,
    items: [
      ['Work', 15, 2, 3],
      ['Viva', 5, 2, 4],
    ],
  },
  {
    id: 'project',
    name: 'Mini project',
    kind: 'assignment',
    dayIndex: 70,
    weightPct: 20,
    items: [
      ['Design', 20, 3, 6],
      ['Report', 10, 3, 5],
    ],
  },
  {
    id: 'endterm',
    name: 'Practical exam',
    kind: 'endterm',
    dayIndex: 108,
    weightPct: 40,
    items: [
      ['Task 1', 20, 1, 3],
      ['Task 2', 20, 2, 4],
      ['Viva', 10, 3, 5],
    ],
  },
];

/** Assessments up to this day of an open term are locked. */
const LAST_LOCKED_DAY_INDEX = 30;

const STRENGTHS: MappingStrength[] = [3, 2, 2, 1];

export function buildOutcomes({ statements, poIds }: CourseEntry): CourseOutcome[] {
  return statements.map((statement, index) => {
    const mappedPoIds = [
      index < 2 ? 'po1' : 'po3',
      index % 2 === 0 ? 'po1' : 'po2',
      getCyclicItem(poIds, index),
      getCyclicItem(poIds, index + 1),
    ];
    const strengths = mappedPoIds.map((poId, rank) => [poId, getCyclicItem(STRENGTHS, rank)]);
    return {
      id: `co${index + 1}`,
      code: `CO${index + 1}`,
      statement,
      strengthByPoId: Object.fromEntries(strengths.reverse()),
    };
  });
}

function buildAssessment(template: AssessmentTemplate, term: Term): Assessment {
  const { id, name, kind, dayIndex, weightPct, items, alternatives = [] } = template;
  const getItemId = (label: string): string => `${id}${label.replace(' ', '')}`;
  return {
    id,
    name,
    kind,
    date: addCalendarDays(term.startDate, dayIndex),
    weightPct,
    groupId: null,
    isLocked: term.status === 'closed' || dayIndex <= LAST_LOCKED_DAY_INDEX,
    items: items.map(([label, maxMarks, coNumber, bloomLevel]) => ({
      id: getItemId(label),
      label,
      maxMarks,
      coIds: [`co${coNumber}`],
      bloomLevel,
    })),
    choiceGroups: alternatives.map((labels, index) => ({
      id: `${id}Choice${index + 1}`,
      bestCount: 1,
      questions: labels.map((label) => ({ itemIds: [getItemId(label)] })),
    })),
  };
}

export function buildAssessments({ isLab }: CourseEntry, term: Term): Assessment[] {
  const templates = isLab ? LAB_TEMPLATES : THEORY_TEMPLATES;
  return templates.map((template) => buildAssessment(template, term));
}
