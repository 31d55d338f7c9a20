import type { Membership } from '@sopan/domain/people/types';
import { formatList } from '@sopan/domain/text';
import { compact, xor } from 'es-toolkit';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery, useReads } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import {
  describeDirectory,
  describeMembership,
  type DirectoryFilter,
} from '../../services/memberships';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { FieldFrame } from '../form/FieldFrame';
import { PickerBox } from '../form/PickerBox';
import { type FieldProps, useFormField } from '../form/useFormField';
import { List } from '../List';
import { SearchField } from '../SearchField';
import { PersonRow } from './PersonRow';

/** A field names this many of its people, and counts the rest without reading them. */
const MAX_NAMED_COUNT = 3;

type PickerFilter = Omit<DirectoryFilter, 'searchText' | 'view'>;

interface PersonPickerProps extends PickerFilter {
  title: string;
  subtitle?: string;
  /** Gives the rows check marks. */
  selectedIds?: readonly string[];
  /** Stays open after a selection, with a Done button unless `footer` is given. */
  isMultiple?: boolean;
  onSelect: (person: Membership) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** An admin's searchable sheet of current members. */
export function PersonPicker({
  title,
  subtitle,
  selectedIds,
  isMultiple,
  onSelect,
  onClose,
  footer = isMultiple && <Button label="Done" onPress={onClose} />,
  ...filter
}: PersonPickerProps): ReactElement {
  const { institutionId } = useSession();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText);
  const people = usePagedQuery(describeDirectory(institutionId, { ...filter, searchText }));
  return (
    <BottomSheet
      title={title}
      subtitle={subtitle}
      onClose={onClose}
      footer={footer}
      isScrollable={false}
    >
      <SearchField
        value={typedText}
        onChangeText={setTypedText}
        placeholder={
          filter.roles.includes('student') ? 'Search name or roll number' : 'Search name'
        }
      />
      <List
        result={people}
        hasPadding={false}
        getKey={({ id }) => id}
        renderItem={(person) => (
          <PersonRow
            person={person}
            isChecked={selectedIds?.includes(person.id)}
            onPress={() => {
              if (!isMultiple) onClose();
              onSelect(person);
            }}
          />
        )}
        empty={
          searchText
            ? { icon: 'search', title: 'Nobody found', message: 'Try the start of a name.' }
            : { icon: 'people', title: 'Nobody here yet', message: 'Add them in College, People.' }
        }
      />
    </BottomSheet>
  );
}

interface PersonFieldProps<Values extends FieldValues> extends FieldProps<Values>, PickerFilter {
  /** The value is an array of membership ids instead of one id. */
  isMultiple?: boolean;
  /** Adds a button with this label that sets the value to null. */
  clearLabel?: string;
  placeholder?: string;
}

export function PersonField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  clearLabel,
  placeholder,
  ...pickerProps
}: PersonFieldProps<Values>): ReactElement {
  const { institutionId } = useSession();
  const { value, onChange, errorMessage } = useFormField(control, name);
  const [isOpen, setIsOpen] = useState(false);
  const selectedIds: string[] = compact([value].flat());
  const { data: namedPeople } = useReads(
    selectedIds.slice(0, MAX_NAMED_COUNT).map((id) => describeMembership(institutionId, id)),
  );
  const names = selectedIds.map((_, index) => namedPeople?.[index]?.name ?? '…');

  function clearValue(): void {
    onChange(null);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <PickerBox
        label={label}
        valueText={formatList(names, MAX_NAMED_COUNT)}
        placeholder={placeholder}
        isInvalid={errorMessage !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PersonPicker
          {...pickerProps}
          title={label}
          selectedIds={selectedIds}
          onSelect={({ id }) => onChange(pickerProps.isMultiple ? xor(selectedIds, [id]) : id)}
          onClose={() => setIsOpen(false)}
          footer={
            clearLabel && value ? (
              <Button label={clearLabel} variant="secondary" onPress={clearValue} />
            ) : undefined
          }
        />
      )}
    </FieldFrame>
  );
}
