import { formatDate } from '@sopan/domain/dates';
import { formatCount } from '@sopan/domain/text';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/Card';
import { ChipGroup } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListScreen } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { mapResult } from '../../hooks/readResult';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { AttendanceFigure } from './AttendanceFigure';
import { ATTENDANCE_BADGES } from './AttendanceRowItem';
import { describeStanding, useStudentAttendance } from './useStudentAttendance';

export function StudentAttendanceScreen({ route }: RouteProps<'StudentAttendance'>): ReactElement {
  const { studentId, courseId, studentName } = route.params;
  const childName = useSession().membership.linkedStudents.find(({ id }) => id === studentId)?.name;
  const result = useStudentAttendance(studentId, courseId);
  const [showsOnlyMissed, setShowsOnlyMissed] = useState(false);
  const attendance = result.data;
  const { presentCount = 0, sessionCount = 0 } = attendance?.total ?? {};
  return (
    <ListScreen
      title="Attendance"
      subtitle={compact([studentName ?? childName, attendance?.course.title]).join(' · ')}
      header={
        attendance &&
        sessionCount > 0 && (
          <>
            <HeroCard>
              <AttendanceFigure
                label={attendance.course.code}
                suffix={`${presentCount} of ${formatCount(sessionCount, 'class', 'classes')}`}
                total={attendance.total}
                minimumPct={attendance.minimumPct}
              />
              <Text variant="secondary">{describeStanding(attendance)}</Text>
            </HeroCard>
            <ChipGroup
              options={[
                { value: false, label: 'All classes' },
                { value: true, label: `Missed (${sessionCount - presentCount})` },
              ]}
              value={showsOnlyMissed}
              onChange={setShowsOnlyMissed}
            />
          </>
        )
      }
      result={mapResult(result, ({ sessions }) =>
        sessions.filter(({ isPresent }) => !showsOnlyMissed || !isPresent),
      )}
      getKey={({ cellId }) => cellId}
      getSectionTitle={({ date }) => formatDate(date, 'MMMM yyyy')}
      renderItem={({ date, period, group, isPresent }) => {
        const badge = ATTENDANCE_BADGES[isPresent ? 'present' : 'absent'];
        return (
          <ListRow
            leading={<IconTile text={formatDate(date, 'd')} tone={badge.tone} />}
            title={formatDate(date, 'EEEE d MMM')}
            subtitle={`Period ${period}${group.labBatch ? ' · Lab' : ''}`}
            trailing={<Badge {...badge} />}
          />
        );
      }}
      empty={
        sessionCount > 0
          ? {
              icon: 'ribbon',
              tone: 'success',
              title: 'No class missed',
              message: 'Present at every class so far.',
            }
          : {
              icon: 'calendar',
              title: 'No attendance yet',
              message: 'Each class appears here once attendance is taken.',
            }
      }
    />
  );
}
