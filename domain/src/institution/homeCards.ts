import type { Role } from '../people/types';
import type { ModuleName } from './types';

interface HomeCardDefinition {
  title: string;
  moduleName: ModuleName | null;
  /** Two successive half-width cards share a row. */
  width: 'full' | 'half';
}

export const HOME_CARDS = {
  programmeAttainment: { title: 'Programme attainment', moduleName: null, width: 'full' },
  atRisk: { title: 'Students at risk', moduleName: null, width: 'half' },
  openActions: { title: 'Open actions', moduleName: 'actions', width: 'half' },
  feeCollection: { title: 'Fee collection', moduleName: 'fees', width: 'full' },
  needsAttention: { title: 'Needs you today', moduleName: null, width: 'full' },
  pendingMarks: { title: 'Pending marks', moduleName: null, width: 'full' },
  feedbackScore: { title: 'Feedback score', moduleName: 'feedback', width: 'half' },
  leaveRequests: { title: 'Leave requests', moduleName: 'leave', width: 'half' },
  courses: { title: 'Your courses', moduleName: null, width: 'full' },
  termTrend: { title: 'Term trend', moduleName: null, width: 'full' },
  creativeQuotient: { title: 'Creative quotient', moduleName: null, width: 'half' },
  eligibility: { title: 'Eligibility', moduleName: 'eligibility', width: 'half' },
  dues: { title: 'Dues', moduleName: 'fees', width: 'full' },
  nextStep: { title: 'Next step', moduleName: null, width: 'full' },
} satisfies Record<string, HomeCardDefinition>;

export type HomeCardId = keyof typeof HOME_CARDS;

export const DEFAULT_CARD_ORDER: Record<Role, HomeCardId[]> = {
  admin: ['programmeAttainment', 'atRisk', 'openActions', 'feeCollection', 'needsAttention'],
  faculty: ['pendingMarks', 'feedbackScore', 'leaveRequests', 'courses', 'nextStep'],
  student: ['termTrend', 'creativeQuotient', 'eligibility', 'dues', 'nextStep'],
  parent: ['termTrend', 'creativeQuotient', 'eligibility', 'dues', 'nextStep'],
};

/** The role's cards in the institution's order, without those of disabled modules. */
export function getVisibleCardIds(
  role: Role,
  savedOrder: string[],
  enabledModules: ModuleName[],
): HomeCardId[] {
  const getIndex = (cardId: HomeCardId): number =>
    savedOrder.includes(cardId) ? savedOrder.indexOf(cardId) : savedOrder.length;
  return DEFAULT_CARD_ORDER[role]
    .filter((cardId) => {
      const { moduleName } = HOME_CARDS[cardId];
      return moduleName === null || enabledModules.includes(moduleName);
    })
    .sort((left, right) => getIndex(left) - getIndex(right));
}
