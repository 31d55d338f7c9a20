import type { Readiness } from '@sopan/domain/accreditation/readiness';
import { type ReactElement, type ReactNode, useEffect } from 'react';

import { CommandLoaded } from '../../components/CommandLoaded';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { List } from '../../components/List';
import { RowGroup } from '../../components/RowGroup';
import { ScrollBody } from '../../components/Screen';
import { createReadyResult } from '../../hooks/readResult';
import type { CommandReadResult } from '../../hooks/useCommandResult';
import { useAppNavigation } from '../../navigation/types';
import { GapRow } from './GapRow';
import { ReadinessCards } from './ReadinessCards';

interface ReadinessListProps {
  result: CommandReadResult<Readiness>;
  programmeId: string;
  /** Shown instead when there is no course to assess. */
  noCourses?: EmptyStateProps;
  /** Rows that lead to related screens. */
  children: ReactNode;
}

/** The readiness is not live, so it is read again on return from a screen that may close a gap. */
function useRetryOnReturn(retry: () => void): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    // A screen that is focused at mount also gets a focus event, which must not read twice.
    let hasLeft = !navigation.isFocused();
    const removeBlurListener = navigation.addListener('blur', () => (hasLeft = true));
    const removeFocusListener = navigation.addListener('focus', () => hasLeft && retry());
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation, retry]);
}

export function ReadinessList({
  result,
  programmeId,
  noCourses,
  children,
}: ReadinessListProps): ReactElement {
  useRetryOnReturn(result.retry);
  const readiness = result.data;
  if (!readiness || readiness.courseCount === 0) {
    return (
      <ScrollBody onRefresh={result.retry}>
        <CommandLoaded result={result}>
          {() => noCourses && <EmptyState {...noCourses} />}
        </CommandLoaded>
        <RowGroup>{children}</RowGroup>
      </ScrollBody>
    );
  }
  return (
    <List
      result={createReadyResult(readiness.gaps)}
      getKey={({ criterion, course }) => `${criterion} ${course?.courseId}`}
      getSectionTitle={() => 'Gaps'}
      renderItem={(gap) => <GapRow gap={gap} programmeId={programmeId} />}
      header={<ReadinessCards readiness={readiness} />}
      listFooter={<RowGroup>{children}</RowGroup>}
      empty={{
        icon: 'checkmark-circle',
        tone: 'success',
        title: 'No gaps',
        message: 'Generate the files when you are ready.',
        isCompact: true,
      }}
    />
  );
}
