import type { RuleCode } from '@sopan/domain/recommendations/types';

import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/colors';

interface RuleAppearance {
  icon: IconName;
  tone: Tone;
  /** Completes "From …" on an action. */
  origin: string;
}

export const RULE_APPEARANCES: Record<RuleCode, RuleAppearance> = {
  atRisk: { icon: 'alert-circle', tone: 'danger', origin: 'an at-risk recommendation' },
  lowAttendance: { icon: 'calendar', tone: 'danger', origin: 'an attendance recommendation' },
  poBelowTarget: { icon: 'speedometer', tone: 'warning', origin: 'a PO below its target' },
  fallingMarks: { icon: 'trending-down', tone: 'warning', origin: 'falling marks' },
  missedAssessment: { icon: 'document-text', tone: 'warning', origin: 'a missed assessment' },
  reviseCo: { icon: 'bulb', tone: 'warning', origin: 'a CO to revise' },
  practiseFundamentals: { icon: 'school', tone: 'primary', origin: 'a recommendation' },
  improvementArea: { icon: 'chatbubbles', tone: 'primary', origin: 'course feedback' },
  planGap: { icon: 'git-network', tone: 'primary', origin: 'a gap in the course plan' },
};
