import type { Programme } from '@sopan/domain/institution/types';
import type { ReactElement } from 'react';

import { ChipsField } from '../../../components/form/ChoiceFields';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';

const OUTCOME_SET_OPTIONS = [
  { value: 'nba11', label: "NBA's 11 POs" },
  { value: 'nba12', label: 'Earlier 12' },
  { value: 'none', label: 'Write my own' },
];

interface ProgrammeSheetProps {
  /** Omitted for a new programme. */
  programme?: Programme;
  onClose: () => void;
  onSaved?: (programmeId: string) => void;
}

export function ProgrammeSheet({ programme, onClose, onSaved }: ProgrammeSheetProps): ReactElement {
  const form = useCommandForm('saveProgramme', {
    defaultValues: {
      programmeId: programme?.id ?? null,
      name: programme?.name ?? '',
      code: programme?.code ?? '',
      outcomeSet: 'nba11',
    },
    successMessage: 'Programme saved',
    onSuccess: ({ programmeId }) => {
      onClose();
      onSaved?.(programmeId);
    },
  });
  return (
    <FormSheet
      title={programme ? 'Edit programme' : 'New programme'}
      form={form}
      submitLabel="Save programme"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        kind="name"
        placeholder="e.g. B.E. Computer Science"
      />
      <TextField
        control={form.control}
        name="code"
        label="Short code"
        kind="code"
        placeholder="e.g. CSE"
      />
      {!programme && (
        <ChipsField
          control={form.control}
          name="outcomeSet"
          label="Outcomes"
          options={OUTCOME_SET_OPTIONS}
          hint="NBA has used 11 POs since July 2024. You can edit them and add PSOs next."
        />
      )}
    </FormSheet>
  );
}
