import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { PendingState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { combineResults } from '../../hooks/readResult';
import {
  useCourse,
  useCoursePlan,
  useCourseRoster,
  useCourseStudents,
} from '../../hooks/useCourseData';
import type { RouteProps } from '../../navigation/types';
import { NO_STUDENTS_STATE } from './emptyStates';
import { MarksEditor } from './MarksEditor';

export function MarksEntryScreen({ route, navigation }: RouteProps<'MarksEntry'>): ReactElement {
  const { courseId, assessmentId } = route.params;
  const result = combineResults({
    course: useCourse(courseId),
    plan: useCoursePlan(courseId),
    roster: useCourseRoster(courseId),
    students: useCourseStudents(courseId),
  });
  const assessment = result.data?.plan.assessments.find(({ id }) => id === assessmentId);
  if (result.status !== 'ready' || !assessment) {
    return (
      <Screen title="Marks">
        <PendingState status={result.status === 'ready' ? 'missing' : result.status} />
      </Screen>
    );
  }

  const { course, plan, roster, students } = result.data;
  if (assessment.items.length === 0) {
    return (
      <Screen title={assessment.name} subtitle={course.code}>
        <EmptyState
          icon="list"
          title="No questions yet"
          message="Add the paper's questions, or import a marks sheet that has them."
          action={{
            label: 'Open the assessment',
            onPress: () => navigation.navigate('AssessmentDetail', route.params, { pop: true }),
          }}
        />
      </Screen>
    );
  }
  if (students.length === 0) {
    return (
      <Screen title={assessment.name} subtitle={course.code}>
        <EmptyState {...NO_STUDENTS_STATE} />
      </Screen>
    );
  }
  return (
    <MarksEditor
      key={`${courseId}/${assessmentId}`}
      course={course}
      outcomes={plan.outcomes}
      assessment={assessment}
      roster={roster}
      students={students}
    />
  );
}
