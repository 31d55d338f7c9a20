import type { Term } from '@sopan/domain/institution/types';
import type { ReactElement } from 'react';

import { ListRow } from '../../../components/ListRow';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/types';

interface NextTermRowProps {
  closedTerm: Term;
  onAddTerm: () => void;
}

/** Leads from a closed term to the rollover, until the next term has started. */
export function NextTermRow({ closedTerm, onAddTerm }: NextTermRowProps): ReactElement | null {
  const { terms, today } = useSession();
  const navigation = useAppNavigation();
  // `terms` lists the newest first.
  const nextTerm = terms.filter(({ startDate }) => startDate > closedTerm.startDate).at(-1);
  if (!nextTerm) {
    return (
      <ListRow
        icon="calendar"
        tone="success"
        title="Add the next term"
        subtitle="Then copy courses into it"
        onPress={onAddTerm}
      />
    );
  }
  if (nextTerm.status !== 'open' || nextTerm.startDate < today) return null;
  return (
    <ListRow
      icon="copy"
      tone="success"
      title={`Copy courses into ${nextTerm.name}`}
      subtitle="With their outcomes and assessments"
      onPress={() => navigation.navigate('Rollover', { targetTermId: nextTerm.id })}
    />
  );
}
