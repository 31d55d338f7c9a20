import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { SubmitForm } from '../../components/form/useSubmitForm';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const SLOW_REPLY_MS = 5000;

interface SignInButtonProps<Values extends FieldValues> {
  form: SubmitForm<Values>;
  label: string;
}

/** A spinner while the server is slow, and a retry when it has not answered. */
export function SignInButton<Values extends FieldValues>({
  form,
  label,
}: SignInButtonProps<Values>): ReactElement {
  const { failure, formState } = form;
  const isSlow = useDebouncedValue(formState.isSubmitting, SLOW_REPLY_MS) && formState.isSubmitting;
  return (
    <Stack>
      {failure && <Banner tone="danger" message={failure.message} />}
      <Button
        label={failure && failure.kind !== 'refused' ? 'Try again' : label}
        isLoading={formState.isSubmitting}
        onPress={form.submit}
      />
      {isSlow && (
        <Text variant="secondary" align="center" aria-live="polite">
          This is taking longer than usual.
        </Text>
      )}
    </Stack>
  );
}
