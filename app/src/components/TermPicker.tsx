import { formatDate } from '@sopan/domain/dates';
import type { Term } from '@sopan/domain/institution/types';
import { type ReactElement, useState } from 'react';

import { useSession } from '../hooks/useSession';
import { Dropdown } from './DropdownPill';

/** The current term until the user picks another; null when the institution has no terms. */
export function useSelectedTerm(initialTermId?: string): [Term | null, (termId: string) => void] {
  const { terms, currentTerm } = useSession();
  const [termId, setTermId] = useState(initialTermId);
  return [terms.find(({ id }) => id === termId) ?? currentTerm, setTermId];
}

interface TermPickerProps {
  termId: string | undefined;
  onChange: (termId: string) => void;
}

export function TermPicker({ termId, onChange }: TermPickerProps): ReactElement | null {
  const { terms } = useSession();
  if (terms.length === 0) return null;
  const options = terms.map(({ id, name, startDate, endDate, status }) => ({
    value: id,
    label: name,
    description: `${formatDate(startDate)} – ${formatDate(endDate)}${status === 'closed' ? ' · Closed' : ''}`,
  }));
  return <Dropdown title="Term" options={options} value={termId} onChange={onChange} />;
}
