import type { ReactElement, ReactNode } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Row gap={6} align="flex-start" aria-live="polite">
      <Icon name="alert-circle" size={17} tone="danger" />
      <Stack fills>
        <Text variant="secondary" tone="danger" role="alert">
          {message}
        </Text>
      </Stack>
    </Row>
  );
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, errorMessage, children }: FieldFrameProps): ReactElement {
  return (
    <Stack gap={6}>
      <Text variant="label">{label}</Text>
      {children}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {hint && !errorMessage ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}
