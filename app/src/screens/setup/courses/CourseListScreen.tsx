import type { Term } from '@sopan/domain/institution/types';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FilterChips } from '../../../components/Chip';
import type { EmptyStateProps } from '../../../components/EmptyState';
import { ListScreen } from '../../../components/List';
import { SearchField } from '../../../components/SearchField';
import { Row, Stack } from '../../../components/Stack';
import { TermPicker } from '../../../components/TermPicker';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useProgrammes } from '../../../hooks/useProgrammes';
import { useCount, usePagedQuery } from '../../../hooks/useRead';
import { useSession } from '../../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../../navigation/types';
import {
  type CourseFilter,
  describeCourseCount,
  describeCourseList,
} from '../../../services/setup';
import { NoTermScreen } from '../terms/NoTermScreen';
import { CourseRow } from './CourseRow';

const EMPTY_STATES: Record<CourseFilter['kind'], EmptyStateProps> = {
  all: {
    icon: 'book',
    title: 'No courses in this term',
    message: 'Add them one by one, or import your course list.',
  },
  programme: {
    icon: 'book',
    title: 'No courses in this programme',
    message: 'Add one, or choose another programme.',
  },
  search: {
    icon: 'search',
    title: 'No course found',
    message: 'Try the start of a code or of a word in the title.',
  },
  withoutFaculty: {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Every course has faculty',
    message: 'Choose All to see the courses.',
  },
};

/** `choice` is a chip's value: a programme id, `all` or `withoutFaculty`. A search overrides it. */
function buildFilter(choice: string, searchText: string): CourseFilter {
  if (searchText !== '') return { kind: 'search', text: searchText };
  if (choice === 'all' || choice === 'withoutFaculty') return { kind: choice };
  return { kind: 'programme', programmeId: choice };
}

interface CourseListProps {
  term: Term;
  initialChoice: string;
  onTermChange: (termId: string) => void;
}

function CourseList({ term, initialChoice, onTermChange }: CourseListProps): ReactElement {
  const { institutionId, terms } = useSession();
  const navigation = useAppNavigation();
  const programmes = useProgrammes().data ?? [];
  const [choice, setChoice] = useState(initialChoice);
  const [typedText, setTypedText] = useState('');
  const filter = buildFilter(choice, useDebouncedValue(typedText.trim()));
  const courses = usePagedQuery(describeCourseList(institutionId, term.id, filter));
  const unstaffedCount =
    useCount(describeCourseCount(institutionId, term.id, { kind: 'withoutFaculty' })).data ?? 0;
  const termId = term.id;
  const programmeId = filter.kind === 'programme' ? filter.programmeId : undefined;
  const options = [
    { value: 'all', label: 'All' },
    ...(unstaffedCount > 0 || choice === 'withoutFaculty'
      ? [{ value: 'withoutFaculty', label: 'No faculty' }]
      : []),
    ...programmes.map(({ id, code }) => ({ value: id, label: code })),
  ];
  const canRollOver = term.status === 'open' && terms.length > 1 && filter.kind === 'all';
  const rolloverAction = {
    label: 'Copy from another term',
    icon: 'copy',
    variant: 'tinted',
    onPress: () => navigation.navigate('Rollover', { targetTermId: termId }),
  } as const;

  return (
    <ListScreen
      title="Courses"
      picker={<TermPicker termId={termId} onChange={onTermChange} />}
      toolbar={
        <>
          <SearchField
            value={typedText}
            onChangeText={setTypedText}
            placeholder="Search code or title"
          />
          {filter.kind !== 'search' && (
            <FilterChips options={options} value={choice} onChange={setChoice} />
          )}
        </>
      }
      header={
        term.status === 'closed' ? (
          <Banner
            tone="neutral"
            icon="lock-closed"
            message={`${term.name} is closed. Open a course to reopen it for late results.`}
          />
        ) : (
          unstaffedCount > 0 &&
          filter.kind !== 'withoutFaculty' && (
            <Banner
              tone="danger"
              message={`Nobody teaches ${formatCount(unstaffedCount, 'course')}.`}
              action={{
                label: 'Show',
                onPress: () => {
                  setTypedText('');
                  setChoice('withoutFaculty');
                },
              }}
            />
          )
        )
      }
      result={courses}
      getKey={({ id }) => id}
      renderItem={(course) => (
        <CourseRow
          course={course}
          term={term}
          onPress={() => navigation.navigate('CourseAdministration', { courseId: course.id })}
        />
      )}
      empty={{ ...EMPTY_STATES[filter.kind], action: canRollOver ? rolloverAction : undefined }}
      footer={
        term.status === 'open' && (
          <Row>
            <Stack fills>
              <Button
                label="Import"

                variant="tinted"
                onPress={() => navigation.navigate('CourseImport', { termId })}
              />
            </Stack>
            <Stack fills>
              <Button
                label="Add course"

                onPress={() => navigation.navigate('CourseForm', { termId, programmeId })}
              />
            </Stack>
          </Row>
        )
      }
    />
  );
}

export function CourseListScreen({ route, navigation }: RouteProps<'CourseList'>): ReactElement {
  const { terms, currentTerm } = useSession();
  const term = terms.find(({ id }) => id === route.params?.termId) ?? currentTerm;
  if (!term) return <NoTermScreen title="Courses" />;
  return (
    <CourseList
      term={term}
      initialChoice={route.params?.showsWithoutFaculty ? 'withoutFaculty' : 'all'}
      onTermChange={(termId) => navigation.setParams({ termId })}
    />
  );
}
