import { type RequestCodeInput, requestCodeSchema } from '@sopan/domain/signIn/contract';
import type { ReactElement } from 'react';

import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { PlainScreen } from '../../components/PlainScreen';
import { Stack } from '../../components/Stack';
import { useServices } from '../../hooks/useServices';
import { requestCode } from '../../services/auth';
import { PrivacyLink } from '../account/AccountLinks';
import { SignInButton } from './SignInButton';
import { SignInHeading } from './SignInHeading';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const services = useServices();
  const form = useSubmitForm<RequestCodeInput>({
    schema: requestCodeSchema,
    defaultValues: { email: initialEmail },
    onSubmit: (input) => requestCode(services, input),
    onSuccess: (_, { email }) => onCodeSent(email),
  });
  return (
    <PlainScreen>
      <SignInHeading title="Welcome to Sopan">
        Marks, outcomes and the next step up, for everyone at your college.
      </SignInHeading>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label="E-mail"
        hint="Use the address that your college invited. There is no password: we send you a code."
        placeholder="name@college.edu"
        autoComplete="email"
        returnKeyType="send"
        onSubmitEditing={form.submit}
      />
      <SignInButton form={form} label="Send code" />
      <Stack align="center">
        <PrivacyLink />
      </Stack>
    </PlainScreen>
  );
}
