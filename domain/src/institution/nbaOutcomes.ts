import { DEFAULT_PO_TARGET, type ProgrammeOutcome } from './types';

export const NBA_OUTCOME_SET_NAMES = ['nba11', 'nba12'] as const;

export type NbaOutcomeSetName = (typeof NBA_OUTCOME_SET_NAMES)[number];

const SHARED_TITLES = [
  'Engineering Knowledge',
  'Problem Analysis',
  'Design/Development of Solutions',
  'Conduct Investigations of Complex Problems',
];

/** `nba11` is the Self-Assessment Report format of July 2024; `nba12` is the earlier format. */
export const NBA_OUTCOME_TITLES: Record<NbaOutcomeSetName, string[]> = {
  nba11: [
    ...SHARED_TITLES,
    'Engineering Tool Usage',
    'The Engineer and The World',
    'Ethics',
    'Individual and Collaborative Team Work',
    'Communication',
    'Project Management and Finance',
    'Life-Long Learning',
  ],
  nba12: [
    ...SHARED_TITLES,
    'Modern Tool Usage',
    'The Engineer and Society',
    'Environment and Sustainability',
    'Ethics',
    'Individual and Team Work',
    'Communication',
    'Project Management and Finance',
    'Life-Long Learning',
  ],
};

/** `getOutcomeId` receives the outcome's code, such as "PO1". */
export function buildNbaOutcomes(
  setName: NbaOutcomeSetName,
  getOutcomeId: (code: string) => string,
): ProgrammeOutcome[] {
  return NBA_OUTCOME_TITLES[setName].map((statement, index) => {
    const code = `PO${index + 1}`;
    return { id: getOutcomeId(code), kind: 'po', code, statement, target: DEFAULT_PO_TARGET };
  });
}
