import { countLeaveDays, formatLeavePeriod } from '@sopan/domain/leave/periods';
import {
  LEAVE_STATUS_LABELS,
  LEAVE_TYPE_LABELS,
  type LeaveRequest,
  type LeaveStatus,
  type LeaveType,
} from '@sopan/domain/leave/types';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { useAppNavigation } from '../../navigation/types';
import type { Tone } from '../../theme/colors';

export const LEAVE_TYPE_ICONS: Record<LeaveType, IconName> = {
  casual: 'cafe',
  medical: 'medkit',
  duty: 'briefcase',
  other: 'calendar',
};

export const LEAVE_STATUS_STYLES: Record<LeaveStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'hourglass' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  cancelled: { tone: 'neutral', icon: 'remove-circle' },
};

export function LeaveStatusBadge({ status }: { status: LeaveStatus }): ReactElement {
  return <Badge label={LEAVE_STATUS_LABELS[status]} {...LEAVE_STATUS_STYLES[status]} />;
}

interface LeaveRowProps {
  request: LeaveRequest;
  /** For the approver's list, which mixes applicants. */
  showsApplicant?: boolean;
}

export function LeaveRow({ request, showsApplicant }: LeaveRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { id, applicant, approver, type, status } = request;
  const period = formatLeavePeriod(request);
  const dayCount = formatCount(countLeaveDays(request), 'day');
  return (
    <ListRow
      icon={LEAVE_TYPE_ICONS[type]}
      leading={showsApplicant ? <Avatar name={applicant.name} /> : undefined}
      title={showsApplicant ? applicant.name : period}
      subtitle={showsApplicant ? `${period} · ${dayCount}` : `${dayCount} · ${approver.name}`}
      onPress={() => navigation.navigate('LeaveDetail', { leaveRequestId: id })}
    >
      <Row wraps>
        <LeaveStatusBadge status={status} />
        <Badge label={LEAVE_TYPE_LABELS[type]} />
      </Row>
    </ListRow>
  );
}
