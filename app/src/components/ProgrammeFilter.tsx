import type { ReactElement } from 'react';

import { useProgrammes } from '../hooks/useProgrammes';
import { Dropdown } from './DropdownPill';

interface ProgrammeFilterProps {
  /** Null is all programmes. */
  programmeId: string | null;
  onChange: (programmeId: string | null) => void;
}

export function ProgrammeFilter({ programmeId, onChange }: ProgrammeFilterProps): ReactElement {
  const { data: programmes = [] } = useProgrammes();
  const options = programmes.map(({ id, code, name }) => ({
    value: id,
    label: code,
    description: name,
  }));
  return (
    <Dropdown<string | null>
      title="Programme"
      options={[{ value: null, label: 'All programmes' }, ...options]}
      value={programmeId}
      onChange={onChange}
      tone={programmeId === null ? 'neutral' : 'primary'}
    />
  );
}
