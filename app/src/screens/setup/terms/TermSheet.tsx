import type { Term } from '@sopan/domain/institution/types';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { DateField } from '../../../components/form/DateField';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useCommandForm } from '../../../components/form/useCommandForm';

interface TermSheetProps {
  /** Omitted for a new term. */
  term?: Term;
  onClose: () => void;
}

export function TermSheet({ term, onClose }: TermSheetProps): ReactElement {
  const form = useCommandForm('saveTerm', {
    defaultValues: {
      termId: term?.id ?? null,
      name: term?.name ?? '',
      startDate: term?.startDate ?? '',
      endDate: term?.endDate ?? '',
    },
    successMessage: 'Term saved',
    onSuccess: onClose,
  });
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  return (
    <FormSheet
      title={term ? 'Edit term' : 'New term'}
      form={form}
      submitLabel="Save term"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label="Name"
        kind="name"
        placeholder="e.g. Odd semester"
      />
      <DateField control={form.control} name="startDate" label="First day" />
      <DateField
        control={form.control}
        name="endDate"
        label="Last day"
        minimumDate={startDate || undefined}
      />
    </FormSheet>
  );
}
