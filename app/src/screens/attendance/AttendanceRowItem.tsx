import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import type { AttendanceRow } from './useSessionDraft';

export const ATTENDANCE_BADGES = {
  present: { label: 'Present', tone: 'success', icon: 'checkmark' },
  absent: { label: 'Absent', tone: 'danger', icon: 'close' },
  unmarked: { label: 'Not marked', tone: 'neutral' },
} as const;

interface AttendanceRowItemProps {
  row: AttendanceRow;
  isOnLeave: boolean;
  /** Omitted when the session is read-only. */
  onToggle?: () => void;
}

export function AttendanceRowItem({
  row,
  isOnLeave,
  onToggle,
}: AttendanceRowItemProps): ReactElement {
  const { name, rollNumber } = row.student.enrolment;
  const badge = ATTENDANCE_BADGES[row.value ?? 'unmarked'];
  return (
    <ListRow
      title={name}
      subtitle={rollNumber}
      trailing={<Badge {...badge} />}
      accessibilityLabel={`${name}, ${rollNumber}: ${badge.label}${isOnLeave ? ', on approved leave' : ''}`}
      onPress={onToggle}
    >
      {isOnLeave && <Badge tone="warning" icon="calendar" label="On approved leave" />}
    </ListRow>
  );
}
