import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { useToast } from '../../components/OverlayProvider';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { requestCode } from '../../services/auth';
import { MIN_TARGET_SIZE } from '../../theme/tokens';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeProps {
  email: string;
  onSent: () => void;
}

export function ResendCode({ email, onSent }: ResendCodeProps): ReactElement {
  const services = useServices();
  const showToast = useToast();
  const [sentAt, setSentAt] = useState(Date.now);
  const [isSending, setIsSending] = useState(false);
  const elapsedSeconds = Math.max(Math.floor((useNow(1000) - sentAt) / 1000), 0);
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  async function resendCode(): Promise<void> {
    setIsSending(true);
    const outcome = await requestCode(services, { email });
    setIsSending(false);
    if (!outcome.isOk) return showToast(outcome.failure.message, 'danger');
    setSentAt(Date.now());
    showToast('A new code is on its way.');
    onSent();
  }

  return (
    <Stack align="center" justify="center" style={{ minHeight: MIN_TARGET_SIZE }}>
      {remainingSeconds > 0 ? (
        <Text variant="secondary">
          Send a new code in 0:{String(remainingSeconds).padStart(2, '0')}
        </Text>
      ) : (
        <Button
          variant="link"
          label="Send a new code"
          isLoading={isSending}
          onPress={() => void resendCode()}
        />
      )}
    </Stack>
  );
}
