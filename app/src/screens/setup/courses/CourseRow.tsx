import type { Course } from '@sopan/domain/courses/types';
import type { Term } from '@sopan/domain/institution/types';
import { formatCount, formatList } from '@sopan/domain/text';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';

interface CourseRowProps {
  course: Course;
  term: Term;
  onPress: () => void;
}

export function CourseRow({ course, term, onPress }: CourseRowProps): ReactElement {
  const { code, title, faculty, studentCount, sections } = course;
  const facultyNames = formatList(
    faculty.map(({ name }) => name),
    2,
  );
  return (
    <ListRow
      icon="book"
      tone={faculty.length === 0 ? 'danger' : 'primary'}
      title={title}
      subtitle={compact([code, facultyNames]).join(' · ')}
      onPress={onPress}
    >
      <Row wraps gap={6}>
        {faculty.length === 0 && <Badge tone="danger" icon="alert-circle" label="No faculty" />}
        {studentCount === 0 ? (
          <Badge tone="warning" label="No students" />
        ) : (
          <Badge
            tone="neutral"
            label={compact([formatCount(studentCount, 'student'), sections.join(', ')]).join(' · ')}
          />
        )}
        {term.reopenedCourseIds.includes(course.id) && (
          <Badge tone="warning" icon="lock-open" label="Reopened" />
        )}
      </Row>
    </ListRow>
  );
}
