import { type ReactElement, useState } from 'react';

import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListScreen } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import { type SearchResult, useSearchResults } from './useSearchResults';

export function SearchButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="search-outline"
      label="Search"
      onPress={() => navigation.navigate('Search')}
    />
  );
}

export function SearchScreen({ navigation }: RouteProps<'Search'>): ReactElement {
  const { studentId, currentTerm } = useSession();
  const [typedText, setTypedText] = useState('');
  const results = useSearchResults(useDebouncedValue(typedText));

  function openResult({ kind, id }: SearchResult): void {
    if (kind === 'student') navigation.push('StudentProfile', { studentId: id });
    else if (kind === 'member') navigation.push('PersonDetail', { membershipId: id });
    else if (studentId === null) navigation.push('CourseDetail', { courseId: id });
    else navigation.push('StudentCourse', { studentId, courseId: id });
  }

  return (
    <ListScreen
      title="Search"
      subtitle={currentTerm?.name}
      toolbar={
        <SearchField
          autoFocus
          value={typedText}
          onChangeText={setTypedText}
          placeholder="Name, roll number or course"
        />
      }
      result={results}
      getKey={({ kind, id }) => `${kind}/${id}`}
      getSectionTitle={({ kind }) => (kind === 'course' ? 'Courses' : 'People')}
      renderItem={(result) => (
        <ListRow
          leading={
            result.kind === 'course' ? <IconTile icon="book" /> : <Avatar name={result.title} />
          }
          title={result.title}
          subtitle={result.subtitle}
          onPress={() => openResult(result)}
        />
      )}
      empty={{
        icon: 'search',
        title: 'Nothing found',
        message: 'Try the start of a name, a roll number or a course code.',
      }}
    />
  );
}
