import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { useAppNavigation } from '../../../navigation/types';

export function NoTermScreen({ title }: { title: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title={title}>
      <EmptyState
        icon="calendar"
        title="Add a term first"
        message="Courses and their results belong to a term."
        action={{ label: 'Go to terms', onPress: () => navigation.navigate('Terms') }}
      />
    </Screen>
  );
}
