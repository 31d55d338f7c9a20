import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { ListScreen } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { TermPicker, useSelectedTerm } from '../../components/TermPicker';
import { createReadyResult } from '../../hooks/readResult';
import { useFacultyCourses } from '../../hooks/useCourseData';
import type { RouteProps } from '../../navigation/types';

export function SkillsCoursesScreen({ navigation }: RouteProps<'SkillsCourses'>): ReactElement {
  const [term, selectTerm] = useSelectedTerm();
  const courses = useFacultyCourses(term?.id ?? null);
  return (
    <ListScreen
      title="Student skills"
      picker={<TermPicker termId={term?.id} onChange={selectTerm} />}
      header={
        <Banner
          icon="sparkles"
          message="Choose a class to rate. Each student, their parents and their mentor see the result as strengths and areas to improve."
        />
      }
      result={term ? courses : createReadyResult([])}
      getKey={({ id }) => id}
      renderItem={({ id, code, title, studentCount }) => (
        <ListRow
          icon="book"
          title={title}
          subtitle={`${code} · ${formatCount(studentCount, 'student')}`}
          onPress={() => navigation.navigate('SkillsRating', { courseId: id })}
        />
      )}
      empty={{
        icon: 'book',
        title: 'No courses this term',
        message: 'Choose another term, or ask your admin to assign you a course.',
      }}
    />
  );
}
