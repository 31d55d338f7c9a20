import type { PersonReference } from '@sopan/domain/people/types';
import { type ReactElement, useState } from 'react';

import { FilterChips, type Option } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { ListScreen } from '../../components/List';
import { usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/types';
import { type ActionView, describeActions } from '../../services/actions';
import { ActionCard } from './ActionCard';
import { OwnerFilter } from './OwnerFilter';

const VIEW_OPTIONS: Option<ActionView>[] = [
  { value: 'unfinished', label: 'To do' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'inProgress', label: 'In progress' },
  { value: 'done', label: 'Done' },
  { value: 'dropped', label: 'Dropped' },
];

const EMPTY_TITLES: Record<ActionView, string> = {
  unfinished: 'No open actions',
  overdue: 'Nothing is overdue',
  inProgress: 'Nothing is in progress',
  done: 'Nothing is done yet',
  dropped: 'Nothing was dropped',
};

export function ActionsTab(): ReactElement {
  const { institutionId, role, membershipId, today } = useSession();
  const navigation = useAppNavigation();
  const [view, setView] = useState<ActionView>('unfinished');
  const [owner, setOwner] = useState<PersonReference | null>(null);
  const viewerId = role === 'admin' ? null : membershipId;
  const actions = usePagedQuery(
    describeActions(institutionId, { view, viewerId, ownerId: owner?.id ?? null, today }),
  );
  const canCreate = role !== 'parent';
  const newAction = {
    label: 'New action',
    icon: 'add',
    onPress: () => navigation.navigate('ActionForm'),
  } as const;

  return (
    <ListScreen
      title="Actions"
      picker={
        <OwnerFilter
          owner={owner}
          knownOwners={actions.data?.map((action) => action.owner) ?? []}
          onChange={setOwner}
        />
      }
      actions={canCreate && <IconButton isFilled tone="primary" {...newAction} />}
      toolbar={<FilterChips options={VIEW_OPTIONS} value={view} onChange={setView} />}
      result={actions}
      layout="cards"
      getKey={({ id }) => id}
      renderItem={(action) => <ActionCard action={action} />}
      empty={{
        icon: 'flag',
        title: EMPTY_TITLES[view],
        message: canCreate
          ? 'An action gives one improvement an owner and a date. Start from a recommendation, or add your own.'
          : 'When the college plans a step for your child, you can follow it and comment here.',
        action: canCreate && view === 'unfinished' ? newAction : undefined,
      }}
    />
  );
}
