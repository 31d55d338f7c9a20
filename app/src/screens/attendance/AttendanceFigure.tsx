import { formatPercentage } from '@sopan/domain/numbers';
import type { AttendanceTotal } from '@sopan/domain/reports/types';
import { getAttendancePct, isAttendanceShort } from '@sopan/domain/scoring/attendance';
import type { ReactElement, ReactNode } from 'react';

import { Metric } from '../../components/Metric';
import { ProgressBar } from '../../components/ProgressBar';

interface AttendanceProps {
  total: AttendanceTotal;
  minimumPct: number;
}

export function formatAttendance(total: AttendanceTotal, minimumPct: number): string {
  const attendancePct = getAttendancePct(total);
  return attendancePct === null ? '–' : formatPercentage(attendancePct, [minimumPct]);
}

export function AttendanceBar({ total, minimumPct }: AttendanceProps): ReactElement {
  return (
    <ProgressBar
      valuePct={getAttendancePct(total)}
      targetPct={minimumPct}
      tone={isAttendanceShort(total, minimumPct) ? 'danger' : 'success'}
    />
  );
}

interface AttendanceFigureProps extends AttendanceProps {
  label: string;
  suffix: string;
  trailing?: ReactNode;
}

export function AttendanceFigure({
  total,
  minimumPct,
  ...metricProps
}: AttendanceFigureProps): ReactElement {
  return (
    <>
      <Metric value={formatAttendance(total, minimumPct)} {...metricProps} />
      <AttendanceBar total={total} minimumPct={minimumPct} />
    </>
  );
}
