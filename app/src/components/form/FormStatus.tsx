import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { isFieldShown } from './useFormField';
import type { SubmitForm } from './useSubmitForm';

/** Flattens react-hook-form's error tree. An array's own error is stored under `root`. */
function listErrors(errors: unknown, path: string[] = []): { name: string; message: string }[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') {
    return [{ name: path.filter((key) => key !== 'root').join('.'), message: errors.message }];
  }
  return Object.entries(errors)
    .filter(([key]) => key !== 'ref')
    .flatMap(([key, child]) => listErrors(child, [...path, key]));
}

/** Explains why a form was not saved, when no field on the screen does. */
export function FormStatus<Values extends FieldValues>({
  form,
}: {
  form: SubmitForm<Values>;
}): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline) {
    const message = 'Saving needs a connection. What you typed stays here.';
    return <Banner tone="warning" icon="cloud-offline" message={message} />;
  }
  const errors = listErrors(form.formState.errors);
  const hiddenError = errors.find(({ name }) => !isFieldShown(form.control, name));
  const failure = form.failure?.kind === 'offline' ? null : form.failure;
  const message = failure?.message ?? hiddenError?.message;
  if (message) return <Banner tone="danger" message={message} />;
  // With several errors, some may be scrolled out of view.
  if (errors.length > 1 && form.formState.isSubmitted) {
    return <Banner tone="danger" message="Check the fields marked in red." />;
  }
  return null;
}

export interface FormFooterProps<Values extends FieldValues> {
  form: SubmitForm<Values>;
  submitLabel: string;
  isDestructive?: boolean;
}

export function FormFooter<Values extends FieldValues>({
  form,
  submitLabel,
  isDestructive,
}: FormFooterProps<Values>): ReactElement {
  const isRetry = form.failure !== null && !['refused', 'offline'].includes(form.failure.kind);
  return (
    <>
      <FormStatus form={form} />
      <Button
        label={isRetry ? 'Try again' : submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={form.formState.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
