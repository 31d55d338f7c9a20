import { buildCountField, NIRF_TABLES } from './nirfTables';
import type { FigureField, FigureTable } from './types';

export const STUDY_YEARS = [1, 2, 3];

const MAX_GPA = 10;

function buildPerformanceFields(studyYear: number): FigureField[] {
  const group = `Year ${studyYear}`;
  return [
    buildCountField(`year${studyYear}AppearedCount`, `Appeared in year ${studyYear}`, group),
    buildCountField(`year${studyYear}PromotedCount`, `Promoted from year ${studyYear}`, group),
    {
      id: `year${studyYear}MeanGpa`,
      label: `Mean GPA in year ${studyYear}`,
      hint: `Of those promoted, out of ${MAX_GPA}.`,
      group,
      kind: 'decimal',
      max: MAX_GPA,
    },
  ];
}

const NBA_TABLE = {
  nirfNumber: null,
  scope: 'undergraduateProgramme',
  yearCount: 3,
  yearKind: 'academic',
} as const;

/** What NBA's indices need besides the intake and placement tables. */
const NBA_TABLES: FigureTable[] = [
  {
    ...NBA_TABLE,
    id: 'academicPerformance',
    title: 'Academic performance',
    fields: STUDY_YEARS.flatMap(buildPerformanceFields),
    checks: STUDY_YEARS.map((studyYear) => ({
      partIds: [`year${studyYear}PromotedCount`],
      totalIds: [`year${studyYear}AppearedCount`],
      relation: 'atMost',
      totalDescription: 'the number who appeared is',
    })),
  },
  {
    ...NBA_TABLE,
    id: 'facultyStrength',
    title: 'Faculty strength',
    fields: [
      buildCountField('professorCount', 'Professors', 'Cadre'),
      buildCountField('associateCount', 'Associate professors', 'Cadre'),
      buildCountField('assistantCount', 'Assistant professors', 'Cadre'),
      buildCountField('doctorateCount', 'With a PhD', 'Highest degree'),
      buildCountField('mastersCount', "With a master's degree", 'Highest degree'),
      {
        ...buildCountField('postgraduateSeatCount', 'PG seats in the department', 'Also taught'),
        hint: 'The sanctioned intake of all PG years.',
        isOptional: true,
        isCarriedOver: true,
      },
    ],
    checks: [
      {
        partIds: ['doctorateCount', 'mastersCount'],
        totalIds: ['professorCount', 'associateCount', 'assistantCount'],
        relation: 'atMost',
        totalDescription: 'the cadres add up to',
      },
    ],
  },
];

export const FIGURE_TABLES = [...NIRF_TABLES, ...NBA_TABLES];

export function findFigureTable(tableId: unknown): FigureTable | undefined {
  return FIGURE_TABLES.find(({ id }) => id === tableId);
}
