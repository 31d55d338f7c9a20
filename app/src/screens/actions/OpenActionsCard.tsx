import type { ReactElement } from 'react';

import { Loaded } from '../../components/ReadStates';
import { StatTile } from '../../components/StatTile';
import { combineResults } from '../../hooks/readResult';
import { useCount } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { describeActionCount } from '../../services/actions';

function describeOverdue(openCount: number, overdueCount: number): string {
  if (openCount === 0) return 'Create one from a dashboard';
  if (overdueCount === 0) return 'None past their due date';
  return `${overdueCount} past ${overdueCount === 1 ? 'its' : 'their'} due date`;
}

export function OpenActionsCard(): ReactElement {
  const { institutionId, today } = useSession();
  const navigation = useAppNavigation();
  const filter = { viewerId: null, ownerId: null, today };
  const counts = combineResults({
    openCount: useCount(describeActionCount(institutionId, { ...filter, view: 'unfinished' })),
    overdueCount: useCount(describeActionCount(institutionId, { ...filter, view: 'overdue' })),
  });
  return (
    <Loaded result={counts} isCompact>
      {({ openCount, overdueCount }) => (
        <StatTile
          icon="flag"
          tone="primary"
          value={openCount}
          title="Open actions"
          subtitle={describeOverdue(openCount, overdueCount)}
          onPress={() => navigation.navigate('Tabs', { screen: 'Actions' })}
        />
      )}
    </Loaded>
  );
}
