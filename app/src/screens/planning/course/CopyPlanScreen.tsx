import type { Course } from '@sopan/domain/courses/types';
import { isEmptyPlan } from '@sopan/domain/planning/copyPlan';
import { formatCount, formatList } from '@sopan/domain/text';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListScreen } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Row } from '../../../components/Stack';
import { TermPicker, useSelectedTerm } from '../../../components/TermPicker';
import { useCommand } from '../../../hooks/useCommand';
import { useFacultyCourses } from '../../../hooks/useCourseData';
import { useProgrammes } from '../../../hooks/useProgrammes';
import { usePagedQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { describeCourseList } from '../../../services/setup';
import { ScreenLoader } from '../ScreenLoader';
import { type PlanData, usePlanData } from '../usePlanData';

interface CompletedCopy {
  target: Course;
  unmatchedPoCodes: string[];
}

function CopyResult({ target, unmatchedPoCodes }: CompletedCopy): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen
      title="Copy a plan"
      footer={
        <Button
          label={`Open ${target.code}`}
          onPress={() => navigation.popTo('CourseDetail', { courseId: target.id })}
        />
      }
    >
      <EmptyState
        icon="checkmark-circle"
        tone="success"
        title={`Copied to ${target.title}`}
        message="The dates keep their distance from the start of term. Check them against your timetable."
      />
      {unmatchedPoCodes.length > 0 && (
        <Banner
          tone="warning"
          message={`Its programme has no ${formatList(unmatchedPoCodes)}, so that mapping was left out.`}
        />
      )}
    </Screen>
  );
}

function CoursePicker({ course, plan }: PlanData): ReactElement {
  const { institutionId, role } = useSession();
  // Fixed on opening, because a successful copy fills the plan.
  const [isTarget] = useState(() => isEmptyPlan(plan));
  const [term, setTermId] = useSelectedTerm(course.termId);
  const [selectedCourse, setSelectedCourse] = useState<Course | null>(null);
  const [completedCopy, setCompletedCopy] = useState<CompletedCopy | null>(null);
  const { execute, isPending, failure } = useCommand('copyCoursePlan', {
    showsFailureToast: false,
  });
  const programmes = useProgrammes();
  const ownCourses = useFacultyCourses(term?.id ?? null);
  const termCourses = usePagedQuery(
    role === 'admin' && term ? describeCourseList(institutionId, term.id, { kind: 'all' }) : null,
  );
  const courses = role === 'admin' ? termCourses : ownCourses;

  async function copyPlan(otherCourse: Course): Promise<void> {
    const [source, target] = isTarget ? [otherCourse, course] : [course, otherCourse];
    const outcome = await execute({ courseId: target.id, sourceCourseId: source.id });
    if (outcome.isOk) setCompletedCopy({ target, ...outcome.result });
  }

  if (completedCopy) return <CopyResult {...completedCopy} />;
  const contents = `${formatCount(plan.outcomes.length, 'outcome')}, their mapping and ${formatCount(plan.assessments.length, 'assessment')}`;
  return (
    <ListScreen
      title="Copy a plan"
      subtitle={`${course.code} · ${course.title}`}
      result={
        courses.status === 'ready'
          ? { ...courses, data: courses.data.filter(({ id }) => id !== course.id) }
          : courses
      }
      getKey={({ id }) => id}
      header={
        <>
          <Banner
            icon="copy"
            message={`${isTarget ? 'Brings in the outcomes, mapping and assessments of another course' : `Copies ${contents} into a course that has none yet`}. Marks and students are not copied.`}
          />
          <SectionHeader title={isTarget ? 'Copy from' : 'Copy to'} />
          <Row>
            <TermPicker
              termId={term?.id}
              onChange={(termId) => {
                setTermId(termId);
                setSelectedCourse(null);
              }}
            />
          </Row>
        </>
      }
      renderItem={(otherCourse) => (
        <ListRow
          icon="book"
          title={otherCourse.title}
          subtitle={compact([
            otherCourse.code,
            programmes.data?.find(({ id }) => id === otherCourse.programmeId)?.name,
          ]).join(' · ')}
          isChecked={otherCourse.id === selectedCourse?.id}
          onPress={() => setSelectedCourse(otherCourse)}
        />
      )}
      empty={{
        icon: 'book',
        title: 'No other course in this term',
        message:
          role === 'admin'
            ? 'Choose another term, or add the course first.'
            : 'Choose another term, or ask your admin to add the course and assign it to you.',
      }}
      footer={
        <>
          {failure && <Banner tone="danger" message={failure.message} />}
          <Button
            label="Copy plan"
            isDisabled={!selectedCourse}
            isLoading={isPending}
            onPress={() => selectedCourse && void copyPlan(selectedCourse)}
          />
        </>
      }
    />
  );
}

export function CopyPlanScreen({ route }: RouteProps<'CopyPlan'>): ReactElement {
  return (
    <ScreenLoader title="Copy a plan" result={usePlanData(route.params.courseId)}>
      {(data) => <CoursePicker {...data} />}
    </ScreenLoader>
  );
}
