import { describeDecision } from '@sopan/domain/eligibility/describeChecks';
import type { EligibilityDecision } from '@sopan/domain/eligibility/types';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';

export function EligibilityBadge({ decision }: { decision: EligibilityDecision }): ReactElement {
  return (
    <Badge
      label={describeDecision(decision)}
      tone={decision.isEligible ? 'success' : 'danger'}
      icon={decision.isEligible ? 'checkmark-circle' : 'close-circle'}
    />
  );
}
