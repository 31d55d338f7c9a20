import type { Course } from '@sopan/domain/courses/types';
import { formatCount } from '@sopan/domain/text';
import { compact } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';

import { Button } from '../../../components/Button';
import type { Option } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { NoAccessState, PendingState } from '../../../components/ReadStates';
import { Screen } from '../../../components/Screen';
import { Row, Stack } from '../../../components/Stack';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { useSession } from '../../../hooks/useSession';
import type { RouteProps } from '../../../navigation/types';
import { CourseAttendanceTab } from '../../attendance/CourseAttendanceTab';
import { describeSections } from '../planText';
import type { CourseTab } from '../routes';
import { ScreenLoader } from '../ScreenLoader';
import { type PlanData, usePlanData } from '../usePlanData';
import { AssessmentsTab } from './AssessmentsTab';
import { CourseMenu } from './CourseMenu';
import { OutcomesTab } from './OutcomesTab';
import { StudentsTab } from './StudentsTab';
import { useMappingDraft } from './useMappingDraft';

type CourseDetailProps = RouteProps<'CourseDetail'>;

const TAB_OPTIONS: Option<CourseTab>[] = [
  { value: 'outcomes', label: 'Outcomes' },
  { value: 'assessments', label: 'Assessments' },
  { value: 'attendance', label: 'Attendance' },
  { value: 'students', label: 'Students' },
];

function describeCourse({ code, sections, studentCount }: Course): string {
  // Several sections would push the student count out of the header.
  return compact([
    code,
    sections.length === 1 && describeSections(sections),
    formatCount(studentCount, 'student'),
  ]).join(' · ');
}

function CourseTabs({
  route,
  navigation,
  data,
}: CourseDetailProps & { data: PlanData }): ReactElement {
  const { course } = data;
  const { isModuleEnabled } = useSession();
  const mappingDraft = useMappingDraft(data);
  const tabOptions = TAB_OPTIONS.filter(
    ({ value }) => value !== 'attendance' || isModuleEnabled('attendance'),
  );
  const tab = tabOptions.find(({ value }) => value === route.params.tab)?.value ?? 'outcomes';

  const mappingFooter = mappingDraft.changeCount > 0 && (
    <Row>
      <Button label="Discard" variant="secondary" onPress={mappingDraft.discard} />
      <Stack fills>
        <Button
          label="Save mapping"
          isLoading={mappingDraft.isSaving}
          onPress={() => void mappingDraft.save()}
        />
      </Stack>
    </Row>
  );
  return (
    <Screen
      title={course.title}
      subtitle={describeCourse(course)}
      isScrollable={false}
      actions={
        <>
          <IconButton
            icon="stats-chart-outline"
            label="Course dashboard"
            onPress={() =>
              navigation.navigate('Dashboard', {
                scope: { kind: 'course', courseId: course.id },
                termId: course.termId,
              })
            }
          />
          <CourseMenu {...data} />
        </>
      }
      tabs={
        <UnderlineTabs
          options={tabOptions}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      }
      footer={mappingFooter}
    >
      {tab === 'outcomes' && <OutcomesTab {...data} mappingDraft={mappingDraft} />}
      {tab === 'assessments' && <AssessmentsTab {...data} />}
      {tab === 'attendance' && <CourseAttendanceTab courseId={course.id} />}
      {tab === 'students' && <StudentsTab {...data} />}
    </Screen>
  );
}

function StaffCourse(props: CourseDetailProps): ReactElement {
  return (
    <ScreenLoader title="Course" result={usePlanData(props.route.params.courseId)}>
      {(data) => <CourseTabs key={data.course.id} {...props} data={data} />}
    </ScreenLoader>
  );
}

/** A course link opens a student's or a child's own results instead. */
function FamilyCourseRedirect({ route: { params }, navigation }: CourseDetailProps): ReactElement {
  const { studentId } = useSession();
  useEffect(() => {
    if (studentId) navigation.replace('StudentCourse', { studentId, courseId: params.courseId });
  }, [navigation, studentId, params.courseId]);
  return (
    <Screen title="Course">
      {studentId ? <PendingState status="loading" /> : <NoAccessState />}
    </Screen>
  );
}

export function CourseDetailScreen(props: CourseDetailProps): ReactElement {
  const { role } = useSession();
  return role === 'admin' || role === 'faculty' ? (
    <StaffCourse {...props} />
  ) : (
    <FamilyCourseRedirect {...props} />
  );
}
