import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { PendingState } from '../../../components/ReadStates';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { useTermSettings } from '../../../hooks/useReports';
import { type StudentCourse, useStudentCourse } from '../../../hooks/useStudentCourse';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { StudentAttendanceCard } from '../../attendance/StudentAttendanceCard';
import { AttendanceCard } from '../cards/AttendanceCard';
import { BloomCard } from '../cards/BloomCard';
import { CreateActionButton } from '../cards/CreateActionButton';
import { NoAssessmentsState } from '../cards/NoDataStates';
import { AssessmentRows } from './AssessmentRows';
import { CourseForecastCard } from './CourseForecastCard';
import { StudentCoCard } from './StudentCoCard';

function StudentCourseDetail({
  studentId,
  data,
}: {
  studentId: string;
  data: StudentCourse;
}): ReactElement {
  const { student, termId, result, scores } = data;
  const { courseId } = result;
  const navigation = useAppNavigation();
  const settings = useTermSettings(termId);
  const thresholdPct = settings.coThresholdPct;
  const hasMarks = result.total.maxMarks > 0;
  return (
    <Screen
      title={result.title}
      subtitle={compact([student.name, student.rollNumber]).join(' · ')}
      actions={
        <>
          <CreateActionButton subject={{ kind: 'student', studentId, termId, courseId }} />
          <IconButton
            icon="person-circle-outline"
            label="Student profile"
            onPress={() => navigation.push('StudentProfile', { studentId, termId })}
          />
        </>
      }
    >
      {hasMarks ? (
        <CourseForecastCard title="Course result" course={result} settings={settings} />
      ) : (
        <NoAssessmentsState isCompact />
      )}
      {result.assessments.length > 0 && (
        <>
          <SectionHeader title="Marks" />
          <AssessmentRows {...data} thresholdPct={thresholdPct} />
        </>
      )}
      {result.coResults.length > 0 && <StudentCoCard course={result} thresholdPct={thresholdPct} />}
      {hasMarks && <BloomCard profile={result.bloomProfile} thresholdPct={thresholdPct} />}
      {scores ? (
        <StudentAttendanceCard
          studentId={studentId}
          courseId={courseId}
          studentName={student.name}
        />
      ) : (
        <AttendanceCard total={result.attendance} minimumPct={settings.minAttendancePct} />
      )}
    </Screen>
  );
}

export function StudentCourseScreen({ route }: RouteProps<'StudentCourse'>): ReactElement {
  const { studentId, courseId } = route.params;
  const result = useStudentCourse(studentId, courseId);
  if (result.status === 'ready')
    return <StudentCourseDetail studentId={studentId} data={result.data} />;
  return (
    <Screen title="Course">
      <PendingState status={result.status} />
    </Screen>
  );
}
