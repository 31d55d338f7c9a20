import type { PersonReference } from '@sopan/domain/people/types';
import { compact, uniqBy } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Dropdown } from '../../components/DropdownPill';
import { PersonPicker } from '../../components/people/PersonPicker';
import { useSession } from '../../hooks/useSession';

/** No membership id contains a space. */
const SEARCH_OPTION = {
  value: 'search directory',
  label: 'Find someone…',
  icon: 'search',
} as const;

interface OwnerFilterProps {
  owner: PersonReference | null;
  /** The owners of the listed actions. */
  knownOwners: PersonReference[];
  onChange: (owner: PersonReference | null) => void;
}

export function OwnerFilter({ owner, knownOwners, onChange }: OwnerFilterProps): ReactElement {
  const { role, membershipId } = useSession();
  const [isSearching, setIsSearching] = useState(false);
  const self = role === 'parent' ? null : { id: membershipId, name: 'Mine' };
  const owners = uniqBy(compact([self, owner, ...knownOwners]), ({ id }) => id);
  const options = [
    { value: null, label: 'Any owner' },
    ...owners.map(({ id, name }) => ({ value: id, label: name })),
    ...(role === 'admin' ? [SEARCH_OPTION] : []),
  ];

  function selectOption(value: string | null): void {
    if (value === SEARCH_OPTION.value) setIsSearching(true);
    else onChange(owners.find(({ id }) => id === value) ?? null);
  }

  return (
    <>
      <Dropdown title="Owner" options={options} value={owner?.id ?? null} onChange={selectOption} />
      {isSearching && (
        <PersonPicker
          title="Owner"
          roles={['admin', 'faculty', 'student']}
          onSelect={onChange}
          onClose={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
