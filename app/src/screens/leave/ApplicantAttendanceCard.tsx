import { formatCount } from '@sopan/domain/text';
import type { ApplicantAttendance } from '@sopan/domain/leave/commands';
import { formatPercentage } from '@sopan/domain/numbers';
import type { AttendanceTotal } from '@sopan/domain/reports/types';
import {
  addAttendanceTotals,
  getAttendancePct,
  isAttendanceShort,
} from '@sopan/domain/scoring/attendance';
import type { ReactElement } from 'react';

import { ChartCard } from '../../components/charts/ChartCard';
import { TargetBars } from '../../components/charts/TargetBars';
import { CommandLoaded } from '../../components/CommandLoaded';
import { EmptyState } from '../../components/EmptyState';
import { useCommandResult } from '../../hooks/useCommandResult';

function AttendanceChart({ courses, minAttendancePct }: ApplicantAttendance): ReactElement {
  if (courses.length === 0) {
    const message = 'No class has been recorded for this student this term.';
    return <EmptyState isCompact icon="checkbox" title="No attendance yet" message={message} />;
  }
  const formatAttendance = (attendance: AttendanceTotal): string =>
    formatPercentage(getAttendancePct(attendance) ?? 0, [minAttendancePct]);
  const total = addAttendanceTotals(courses.map(({ attendance }) => attendance));
  const finding = isAttendanceShort(total, minAttendancePct) ? 'is below' : 'meets';
  return (
    <ChartCard
      title={`Attendance of ${formatAttendance(total)} ${finding} the minimum`}
      subtitle={`${total.presentCount} of ${formatCount(total.sessionCount, 'class', 'classes')} · the minimum is ${minAttendancePct}%`}
    >
      <TargetBars
        bars={courses.map(({ code, attendance }) => ({
          label: code,
          valuePct: getAttendancePct(attendance),
          valueLabel: formatAttendance(attendance),
          targetPct: minAttendancePct,
          tone: isAttendanceShort(attendance, minAttendancePct) ? 'danger' : 'success',
        }))}
      />
    </ChartCard>
  );
}

export function ApplicantAttendanceCard({
  leaveRequestId,
}: {
  leaveRequestId: string;
}): ReactElement {
  const result = useCommandResult('getApplicantAttendance', { leaveRequestId });
  return (
    <CommandLoaded result={result} isCompact>
      {(attendance) => <AttendanceChart {...attendance} />}
    </CommandLoaded>
  );
}
