import { type ReactElement, useState } from 'react';

import { Button } from '../../../components/Button';
import { Card, HeroCard } from '../../../components/Card';
import { ListScreen } from '../../../components/List';
import { createReadyResult } from '../../../hooks/readResult';
import { useSession } from '../../../hooks/useSession';
import type { RouteProps } from '../../../navigation/types';
import { TermCardContent } from './TermCardContent';
import { TermSheet } from './TermSheet';

export function TermsScreen({ navigation }: RouteProps<'Terms'>): ReactElement {
  const { terms, currentTerm } = useSession();
  const [isAdding, setIsAdding] = useState(false);
  const openTerm = (termId: string): void => navigation.navigate('TermDetail', { termId });
  return (
    <ListScreen
      title="Terms"
      layout="cards"
      result={createReadyResult(terms)}
      getKey={({ id }) => id}
      renderItem={(term) => {
        const TermCard = term.id === currentTerm?.id ? HeroCard : Card;
        return (
          <TermCard onPress={() => openTerm(term.id)}>
            <TermCardContent term={term} />
          </TermCard>
        );
      }}
      empty={{
        icon: 'calendar',
        title: 'No terms yet',
        message: 'Add the semester that you are teaching now, with its first and last day.',
      }}
      footer={<Button label="Add a term" icon="add" onPress={() => setIsAdding(true)} />}
    >
      {isAdding && <TermSheet onClose={() => setIsAdding(false)} />}
    </ListScreen>
  );
}
