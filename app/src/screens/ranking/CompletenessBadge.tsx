import type { Completeness } from '@sopan/domain/ranking/figures';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';

export function CompletenessBadge({ completeCount, totalCount }: Completeness): ReactElement {
  if (completeCount === 0) return <Badge label="To do" tone="neutral" />;
  if (completeCount === totalCount) return <Badge label="Done" tone="success" icon="checkmark" />;
  return <Badge label={`${completeCount} of ${totalCount}`} tone="warning" />;
}
