import { isActionOverdue } from '@sopan/domain/actions/permissions';
import { type Action, ACTION_STATUS_LABELS, type ActionStatus } from '@sopan/domain/actions/types';
import { formatDate } from '@sopan/domain/dates';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Row } from '../../components/Stack';
import { useSession } from '../../hooks/useSession';
import type { Tone } from '../../theme/colors';

const STATUS_TONES: Record<ActionStatus, Tone> = {
  open: 'warning',
  inProgress: 'primary',
  done: 'success',
  dropped: 'neutral',
};

export function ActionBadges({ action }: { action: Action }): ReactElement {
  const { today } = useSession();
  const isOverdue = isActionOverdue(action, today);
  const dueDay = formatDate(action.dueDate, 'd MMM');
  return (
    <Row wraps>
      <Badge label={ACTION_STATUS_LABELS[action.status]} tone={STATUS_TONES[action.status]} />
      <Badge
        icon="calendar-outline"
        label={isOverdue ? `Overdue since ${dueDay}` : `Due ${dueDay}`}
        tone={isOverdue ? 'danger' : 'neutral'}
      />
    </Row>
  );
}
