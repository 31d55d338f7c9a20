import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TermPicker, useSelectedTerm } from '../../components/TermPicker';
import { useSession } from '../../hooks/useSession';
import { RecommendationList } from './RecommendationList';

export function RecommendationsScreen(): ReactElement {
  const { role, student } = useSession();
  const [term, setTermId] = useSelectedTerm();
  return (
    <Screen
      title="What to do"
      subtitle={role === 'parent' ? student?.name : 'Most urgent first'}
      picker={<TermPicker termId={term?.id} onChange={setTermId} />}
    >
      {term ? (
        <RecommendationList scope={null} termId={term.id} />
      ) : (
        <EmptyState
          icon="calendar"
          title="No term yet"
          message="Recommendations start with the first marks of a term."
        />
      )}
    </Screen>
  );
}
