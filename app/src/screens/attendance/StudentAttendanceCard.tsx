import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Loaded } from '../../components/ReadStates';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { AttendanceFigure } from './AttendanceFigure';
import { describeStanding, useStudentAttendance } from './useStudentAttendance';

interface StudentAttendanceCardProps {
  studentId: string;
  courseId: string;
  studentName?: string;
}

/** Empty while the module is off, and for a mentor, who may read the report but not the record. */
export function StudentAttendanceCard(props: StudentAttendanceCardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { isModuleEnabled } = useSession();
  const result = useStudentAttendance(props.studentId, props.courseId);
  if (!isModuleEnabled('attendance') || result.status === 'noAccess') return null;
  return (
    <Loaded isCompact result={result}>
      {(attendance) => {
        const { total, minimumPct } = attendance;
        if (total.sessionCount === 0) {
          return (
            <EmptyState
              isCompact
              icon="calendar"
              title="No attendance yet"
              message="It appears after the first class."
            />
          );
        }
        return (
          <Card onPress={() => navigation.navigate('StudentAttendance', props)}>
            <AttendanceFigure
              label="Attendance"
              suffix={`${total.presentCount} of ${formatCount(total.sessionCount, 'class', 'classes')}`}
              total={total}
              minimumPct={minimumPct}
              trailing={<Icon name="chevron-forward" size={18} tone="neutral" />}
            />
            <Text variant="secondary">{describeStanding(attendance)}</Text>
          </Card>
        );
      }}
    </Loaded>
  );
}
