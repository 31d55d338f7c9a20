import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
  /** A dashed card, for one section of a screen. */
  isCompact?: boolean;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  isCompact,
}: EmptyStateProps): ReactElement {
  if (isCompact) {
    return (
      <Card isDashed>
        <Row wraps gap={spacing.md}>
          <IconTile icon={icon} tone={tone ?? 'neutral'} />
          <Stack gap={2} style={styles.compactText}>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="secondary">{message}</Text>
            {action && <Button variant="link" {...action} />}
          </Stack>
        </Row>
      </Card>
    );
  }
  return (
    <Stack align="center" gap={spacing.lg} style={styles.state}>
      <IconTile icon={icon} tone={tone} size={72} />
      <Stack gap={6} style={styles.text}>
        <Text variant="section" align="center" role="heading">
          {title}
        </Text>
        <Text tone="neutral" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button isPill {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { paddingVertical: 48, paddingHorizontal: spacing.lg },
  text: { maxWidth: 320 },
  // Narrower than this, as in a half-width tile, the text wraps below the icon.
  compactText: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
});
