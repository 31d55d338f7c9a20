import { keyBy, mapValues } from 'es-toolkit';

import type { Assessment, AssessmentItem, CourseOutcome, Enrolment } from '../courses/types';
import { type CalculationSettings, DEFAULT_SETTINGS } from '../institution/types';
import type { CellsById, CellValue } from '../records/types';
import type { CourseSources } from '../reports/courseResults';

/** `buildOutcome('co1')` has the code CO1 and maps to `po1` with strength 3. */
export function buildOutcome(id: string, fields: Partial<CourseOutcome> = {}): CourseOutcome {
  const code = id.toUpperCase();
  return { id, code, statement: `Statement of ${code}`, strengthByPoId: { po1: 3 }, ...fields };
}

/** `buildItem('q1')` is labelled Q1 and is worth 10 marks on `co1` at Bloom level 3. */
export function buildItem(id: string, fields: Partial<AssessmentItem> = {}): AssessmentItem {
  return { id, label: id.toUpperCase(), maxMarks: 10, coIds: ['co1'], bloomLevel: 3, ...fields };
}

export function buildAssessment(fields: Partial<Assessment> = {}): Assessment {
  return {
    id: 'midterm',
    name: 'Midterm',
    kind: 'midterm',
    date: '2026-09-01',
    weightPct: 30,
    groupId: null,
    isLocked: false,
    items: [buildItem('q1'), buildItem('q2')],
    choiceGroups: [],
    ...fields,
  };
}

/** One paper a month, each a single item out of 100 whose id is `test1`, `test2` and so on. */
export function buildTests(count: number, fields: Partial<Assessment> = {}): Assessment[] {
  return Array.from({ length: count }, (_, index) =>
    buildAssessment({
      id: `test${index + 1}`,
      name: `Test ${index + 1}`,
      date: `2026-0${index + 1}-15`,
      weightPct: 20,
      items: [buildItem(`test${index + 1}`, { label: 'Q1', maxMarks: 100 })],
      ...fields,
    }),
  );
}

export function buildCells(valueByCellId: Record<string, CellValue>): CellsById {
  return mapValues(valueByCellId, (value) => ({ value, editedAt: 1, editedBy: 'faculty1' }));
}

interface SourceOptions extends Partial<CourseSources['plan']> {
  /** The cells of `student1`, `student2` and so on. */
  rows: Record<string, CellValue>[];
  settings?: Partial<CalculationSettings>;
  enrolmentOverrides?: Record<string, Partial<Enrolment>>;
}

export function buildCourseSources({
  rows,
  settings,
  enrolmentOverrides = {},
  ...plan
}: SourceOptions): CourseSources {
  const records = rows.map((row, index) => ({
    studentId: `student${index + 1}`,
    cells: buildCells(row),
  }));
  const enrolments = records.map(({ studentId }, index): Enrolment => ({
    studentId,
    name: `Student ${index + 1}`,
    rollNumber: `CS${index + 1}`,
    status: 'enrolled',
    section: 'A',
    labBatch: null,
    programmeId: 'cse',
    batch: '2025',
    mentorId: 'mentor1',
    ...enrolmentOverrides[studentId],
  }));
  const studentIds = records.map(({ studentId }) => studentId);
  return {
    course: {
      id: 'course1',
      programmeId: 'cse',
      termId: 'term1',
      code: 'CS301',
      title: 'Data Structures',
      faculty: [{ id: 'faculty1', name: 'Meera Iyer' }],
    },
    plan: {
      outcomes: [buildOutcome('co1')],
      assessments: [buildAssessment()],
      assessmentGroups: [],
      ...plan,
    },
    roster: {
      courseId: 'course1',
      termId: 'term1',
      enrolmentByStudentId: keyBy(enrolments, ({ studentId }) => studentId),
      studentIds,
      enrolledStudentIds: studentIds,
    },
    records,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    programmeOutcomes: ['po1', 'po2'].map((id) => ({
      id,
      kind: 'po',
      code: id.toUpperCase(),
      statement: `Statement of ${id}`,
      target: 2,
    })),
  };
}
