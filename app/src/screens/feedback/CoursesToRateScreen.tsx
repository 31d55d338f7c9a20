import type { CourseToRate } from '@sopan/domain/feedback/commands';
import { formatList } from '@sopan/domain/text';
import { compact, partition } from 'es-toolkit';
import { type ReactElement, useEffect } from 'react';

import { Badge } from '../../components/Badge';
import { CommandLoaded } from '../../components/CommandLoaded';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { useCommandResult } from '../../hooks/useCommandResult';
import { type RouteProps, useAppNavigation } from '../../navigation/types';
import { RatingProgressHero } from './RatingProgressHero';

function CourseList({ courses }: { courses: CourseToRate[] }): ReactElement {
  const navigation = useAppNavigation();
  const [ratedCourses, unratedCourses] = partition(courses, ({ isRated }) => isRated);
  const openForm = (course: CourseToRate | undefined): void =>
    course && navigation.navigate('CourseFeedbackForm', { courseId: course.id });

  if (courses.length === 0) {
    return (
      <EmptyState
        icon="chatbubbles"
        title="No courses to rate"
        message="Your courses appear here once their term has started."
      />
    );
  }
  return (
    <>
      <RatingProgressHero
        noun="course"
        ratedCount={ratedCourses.length}
        totalCount={courses.length}
        message="Each takes under a minute, and nobody sees your name."
        onContinue={() => openForm(unratedCourses[0])}
      />
      <RowGroup>
        {[...unratedCourses, ...ratedCourses].map((course) => (
          <ListRow
            key={course.id}
            icon={course.isRated ? 'checkmark' : 'star'}
            tone={course.isRated ? 'success' : 'warning'}
            title={course.title}
            subtitle={compact([
              course.code,
              formatList(course.faculty.map(({ name }) => name)),
            ]).join(' · ')}
            trailing={course.isRated && <Badge label="Rated" tone="success" />}
            onPress={course.isRated ? undefined : () => openForm(course)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function CoursesToRateScreen({ navigation }: RouteProps<'CoursesToRate'>): ReactElement {
  const result = useCommandResult('listCoursesToRate', {});
  // The result is not live, so it is requested again on returning from the form.
  useEffect(
    () => (result.data ? navigation.addListener('focus', result.retry) : undefined),
    [navigation, result],
  );
  return (
    <Screen title="Course feedback" onRefresh={result.retry}>
      <CommandLoaded result={result}>{(courses) => <CourseList courses={courses} />}</CommandLoaded>
    </Screen>
  );
}
