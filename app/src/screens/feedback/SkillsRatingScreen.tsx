import { formatRating } from '@sopan/domain/feedback/summaries';
import { isCourseOpen } from '@sopan/domain/institution/terms';
import { matchesStudent } from '@sopan/domain/records/marksView';
import { meanBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { ListScreen } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { mapResult } from '../../hooks/readResult';
import { type RatedStudent, useClassSkills } from '../../hooks/useClassSkills';
import { useCourse } from '../../hooks/useCourseData';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { RatingProgressHero } from './RatingProgressHero';

function RatingBadge({ rating }: Pick<RatedStudent, 'rating'>): ReactElement {
  if (!rating) return <Badge label="Not rated" />;
  const average = meanBy(rating.items, (item) => item.rating);
  return <Badge label={formatRating(average)} tone="primary" icon="star" />;
}

export function SkillsRatingScreen({
  route,
  navigation,
}: RouteProps<'SkillsRating'>): ReactElement {
  const { courseId } = route.params;
  const { data: course } = useCourse(courseId);
  const term = useSession().terms.find(({ id }) => id === course?.termId);
  const isClosed = term !== undefined && !isCourseOpen(term, courseId);
  const result = useClassSkills(courseId);
  const [searchText, setSearchText] = useState('');

  const students = result.data ?? [];
  const unratedStudents = students.filter(({ rating }) => !rating);
  const isSearching = searchText.trim() !== '';
  const openForm = (student: RatedStudent | undefined): void =>
    student && navigation.navigate('SkillsForm', { courseId, studentId: student.studentId });

  return (
    <ListScreen
      title="Student skills"
      subtitle={course?.title}
      toolbar={
        <SearchField
          placeholder="Name or roll number"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
      header={
        isClosed ? (
          <Banner
            icon="lock-closed"
            message={`${term.name} is closed, so its ratings are final.`}
          />
        ) : (
          students.length > 0 &&
          !isSearching && (
            <RatingProgressHero
              noun="student"
              ratedCount={students.length - unratedStudents.length}
              totalCount={students.length}
              message="Saving one student opens the next."
              onContinue={() => openForm(unratedStudents[0])}
            />
          )
        )
      }
      result={mapResult(result, (rows) => rows.filter((row) => matchesStudent(row, searchText)))}
      getKey={({ studentId }) => studentId}
      renderItem={(student) => (
        <ListRow
          leading={<Avatar name={student.name} />}
          title={student.name}
          subtitle={student.rollNumber}
          trailing={<RatingBadge rating={student.rating} />}
          onPress={isClosed ? undefined : () => openForm(student)}
        />
      )}
      empty={
        isSearching
          ? { icon: 'search', title: 'Nobody matches', message: 'Check the name or roll number.' }
          : {
              icon: 'people',
              title: 'No students yet',
              message: 'Ask your admin to enrol the class.',
            }
      }
    />
  );
}
