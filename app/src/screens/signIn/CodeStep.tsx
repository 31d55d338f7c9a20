import {
  CODE_LENGTH,
  CODE_LIFETIME_MINUTES,
  type VerifyCodeInput,
  verifyCodeSchema,
} from '@sopan/domain/signIn/contract';
import { type ReactElement, useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/FieldFrame';
import { useFormField } from '../../components/form/useFormField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { PlainScreen } from '../../components/PlainScreen';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { signInWithToken, verifyCode } from '../../services/auth';
import type { Outcome } from '../../services/callables';
import { spacing } from '../../theme/tokens';
import { CodeInput } from './CodeInput';
import { ResendCode } from './ResendCode';
import { SignInButton } from './SignInButton';
import { SignInHeading } from './SignInHeading';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const services = useServices();
  // A code works once, so a retry after the connection dropped reuses its token.
  const customToken = useRef<string | null>(null);

  async function signIn(input: VerifyCodeInput): Promise<Outcome<null>> {
    if (customToken.current === null) {
      const outcome = await verifyCode(services, input);
      if (!outcome.isOk) return outcome;
      customToken.current = outcome.result.customToken;
    }
    return signInWithToken(services.firebase, customToken.current);
  }

  const form = useSubmitForm({
    schema: verifyCodeSchema,
    defaultValues: { email, code: '' },
    onSubmit: signIn,
  });
  const { value, onChange, errorMessage } = useFormField(form.control, 'code');

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onChangeEmail();
      return true;
    });
    return () => subscription.remove();
  }, [onChangeEmail]);

  function changeCode(code: string): void {
    if (code === value) return;
    customToken.current = null;
    onChange(code);
    if (code.length === CODE_LENGTH) form.submit();
  }

  return (
    <PlainScreen>
      <Stack gap={0}>
        <SignInHeading title="Check your e-mail">We sent a 6-digit code to</SignInHeading>
        <Row wraps style={{ marginTop: -spacing.sm, rowGap: 0 }}>
          <Text variant="rowTitle" style={{ maxWidth: '100%', paddingVertical: spacing.md }}>
            {email}
          </Text>
          <Button variant="link" label="Change" onPress={onChangeEmail} />
        </Row>
      </Stack>
      <Stack>
        <CodeInput value={value} onChange={changeCode} isInvalid={errorMessage !== undefined} />
        {errorMessage ? (
          <FieldError message={errorMessage} />
        ) : (
          <Text variant="secondary">The code works for {CODE_LIFETIME_MINUTES} minutes.</Text>
        )}
      </Stack>
      <Stack gap={spacing.sm}>
        <SignInButton form={form} label="Sign in" />
        <ResendCode email={email} onSent={() => form.reset({ email, code: '' })} />
      </Stack>
    </PlainScreen>
  );
}
