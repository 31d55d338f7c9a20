import type { AttendanceTotal } from '@sopan/domain/reports/types';
import type { ReactElement } from 'react';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { useSession } from '../../../hooks/useSession';
import { AttendanceBar, formatAttendance } from '../../attendance/AttendanceFigure';

interface AttendanceCardProps {
  total: AttendanceTotal;
  minimumPct: number;
  onPress?: () => void;
}

export function AttendanceCard({
  total,
  minimumPct,
  onPress,
}: AttendanceCardProps): ReactElement | null {
  if (!useSession().isModuleEnabled('attendance')) return null;
  const subtitle =
    total.sessionCount === 0 ? 'No classes recorded yet' : `The minimum is ${minimumPct}%`;
  return (
    <Card onPress={onPress}>
      <ListRow
        icon="calendar"
        tone="success"
        title="Attendance"
        subtitle={subtitle}
        value={formatAttendance(total, minimumPct)}
        hasChevron={Boolean(onPress)}
      />
      <AttendanceBar total={total} minimumPct={minimumPct} />
    </Card>
  );
}
