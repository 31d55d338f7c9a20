import type { ReactElement, ReactNode } from 'react';

import { BrandMark } from '../../components/BrandMark';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

interface SignInHeadingProps {
  title: string;
  children: ReactNode;
}

export function SignInHeading({ title, children }: SignInHeadingProps): ReactElement {
  return (
    <Stack gap={spacing.xl}>
      <BrandMark size={64} />
      <Stack gap={spacing.sm}>
        <Text variant="title" role="heading" style={{ fontSize: 28, lineHeight: 34 }}>
          {title}
        </Text>
        <Text tone="neutral" style={{ fontSize: 16, lineHeight: 24 }}>
          {children}
        </Text>
      </Stack>
    </Stack>
  );
}
