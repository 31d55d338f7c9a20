import { reasonSchema } from '@sopan/domain/fees/schemas';
import type { ReactElement } from 'react';
import * as yup from 'yup';

import { Banner } from '../../components/Banner';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { type SubmitFormOptions, useSubmitForm } from '../../components/form/useSubmitForm';

const schema = yup.object({ reason: reasonSchema });

interface ReasonSheetProps {
  title: string;
  /** What will be lost or undone. */
  warning: string;
  submitLabel: string;
  successMessage: string;
  onSubmit: SubmitFormOptions<{ reason: string }, null>['onSubmit'];
  onClose: () => void;
}

/** Asks for the reason behind a destructive step. */
export function ReasonSheet({
  warning,
  successMessage,
  onSubmit,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const form = useSubmitForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit,
    successMessage,
    onSuccess: sheetProps.onClose,
  });
  return (
    <FormSheet {...sheetProps} form={form} isDestructive>
      <Banner tone="warning" message={warning} />
      <TextField control={form.control} name="reason" label="Reason" kind="multiline" />
    </FormSheet>
  );
}
