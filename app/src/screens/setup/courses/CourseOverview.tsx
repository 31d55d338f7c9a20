import { listLabBatches } from '@sopan/domain/courses/enrolments';
import { getEnrolledStudents } from '@sopan/domain/courses/roster';
import type { Course, CourseRoster } from '@sopan/domain/courses/types';
import { isCourseOpen } from '@sopan/domain/institution/terms';
import type { Term } from '@sopan/domain/institution/types';
import type { ReactElement } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { HeroCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useReads } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';
import { describeMembership } from '../../../services/memberships';
import { FigureRow } from '../FigureRow';

interface CourseOverviewProps {
  course: Course;
  roster: CourseRoster;
  term: Term;
}

export function CourseOverview({ course, roster, term }: CourseOverviewProps): ReactElement {
  const navigation = useAppNavigation();
  const { institutionId } = useSession();
  const memberships = useReads(
    course.facultyIds.map((id) => describeMembership(institutionId, id)),
  );
  // A closed term keeps its faculty's names after they leave the college.
  const hasLeft = (id: string): boolean =>
    memberships.data?.some((member) => member?.id === id && member.status === 'removed') ?? false;
  const courseId = course.id;
  const isOpen = isCourseOpen(term, courseId);
  const editCourse = (): void => navigation.navigate('CourseForm', { courseId, termId: term.id });
  return (
    <>
      <HeroCard>
        <Text variant="section">{course.title}</Text>
        <FigureRow
          figures={[
            { label: 'Students', value: course.studentCount },
            { label: 'Sections', value: course.sections.length },
            { label: 'Lab batches', value: listLabBatches(getEnrolledStudents(roster)).length },
          ]}
        />
      </HeroCard>
      {isOpen && course.facultyIds.every(hasLeft) && (
        <Banner
          tone="danger"
          title="No faculty"
          message="Nobody can enter marks for this course."
          action={{ label: 'Assign', onPress: editCourse }}
        />
      )}
      <RowGroup>
        {course.faculty.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={hasLeft(id) ? 'No longer at the college' : 'Faculty'}
            onPress={() => navigation.navigate('PersonDetail', { membershipId: id })}
          />
        ))}
        <ListRow
          icon="git-network"
          tone="success"
          title="Outcomes and assessments"
          onPress={() => navigation.navigate('CourseDetail', { courseId })}
        />
      </RowGroup>
    </>
  );
}
