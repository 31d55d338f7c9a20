import type { OwnerCandidate } from '@sopan/domain/actions/commands';
import { ROLE_LABELS } from '@sopan/domain/people/types';
import { compact, uniqBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';

import { Avatar } from '../../components/Avatar';
import { FieldFrame } from '../../components/form/FieldFrame';
import { useFormField } from '../../components/form/useFormField';
import { ListRow } from '../../components/ListRow';
import { PersonPicker } from '../../components/people/PersonPicker';
import { RowGroup } from '../../components/RowGroup';
import { useDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeMembership } from '../../services/memberships';
import type { ActionFields } from './ActionFieldset';

interface OwnerFieldProps {
  control: Control<ActionFields>;
  candidates: OwnerCandidate[];
}

/** The people linked to the subject; an admin can also find any other staff member. */
export function OwnerField({ control, candidates }: OwnerFieldProps): ReactElement {
  const { institutionId, role } = useSession();
  const { value: ownerId, onChange, errorMessage } = useFormField(control, 'ownerId');
  const [isSearching, setIsSearching] = useState(false);
  const canSearch = role === 'admin';
  const { data: owner } = useDocument(
    canSearch && ownerId ? describeMembership(institutionId, ownerId) : null,
  );
  const foundOwner = owner && { id: owner.id, name: owner.name, relation: ROLE_LABELS[owner.role] };
  return (
    <FieldFrame label="Owner" errorMessage={errorMessage}>
      <RowGroup>
        {uniqBy(compact([...candidates, foundOwner]), ({ id }) => id).map(
          ({ id, name, relation }) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={relation}
              isChecked={id === ownerId}
              onPress={() => onChange(id)}
            />
          ),
        )}
        {canSearch && (
          <ListRow
            icon="search"
            tone="neutral"
            title="Someone else"
            onPress={() => setIsSearching(true)}
          />
        )}
      </RowGroup>
      {isSearching && (
        <PersonPicker
          title="Owner"
          roles={['admin', 'faculty']}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsSearching(false)}
        />
      )}
    </FieldFrame>
  );
}
