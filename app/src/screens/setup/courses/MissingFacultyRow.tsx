import { formatList } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { useQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { describeCoursesWithoutFaculty } from '../../../services/setup';
import { AttentionRow } from '../../home/NeedsAttentionCard';

/** Bounds Home's reads. A full result stands for this many courses or more. */
const MAX_READ_COUNT = 2;

export function MissingFacultyRow(): ReactElement | null {
  const { institutionId, terms } = useSession();
  const navigation = useAppNavigation();
  const openTermIds = terms.filter(({ status }) => status === 'open').map(({ id }) => id);
  const { data: courses = [] } = useQuery(
    openTermIds.length > 0
      ? describeCoursesWithoutFaculty(institutionId, openTermIds, MAX_READ_COUNT)
      : null,
  );
  const [course] = courses;
  if (!course) return null;
  const isOnlyCourse = courses.length === 1;
  return (
    <AttentionRow
      icon="person-remove"
      tone="danger"
      title={isOnlyCourse ? `${course.code} has no faculty` : 'Some courses have no faculty'}
      subtitle={
        isOnlyCourse
          ? `Assign someone to ${course.title}`
          : `Including ${formatList(courses.map(({ code }) => code))}`
      }
      onPress={() =>
        isOnlyCourse
          ? navigation.navigate('CourseAdministration', { courseId: course.id })
          : navigation.navigate('CourseList', { termId: course.termId, showsWithoutFaculty: true })
      }
    />
  );
}
