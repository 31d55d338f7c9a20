import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  primary: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
  /** Square and edge to edge, for a screen's `banner` slot. */
  isFullWidth?: boolean;
}

export function Banner({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
  isFullWidth,
}: BannerProps): ReactElement {
  const backgroundColor = useColors()[tone].tint;
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <Row
      aria-live="polite"
      gap={10}
      align={title ? 'flex-start' : 'center'}
      style={[isFullWidth ? styles.fullWidth : styles.inset, { backgroundColor }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <Stack fills gap={2} style={styles.text}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant={isFullWidth ? 'label' : 'secondary'} tone={tone}>
          {message}
        </Text>
      </Stack>
      {action && (
        <Stack style={styles.action}>
          <Button variant="link" {...action} />
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  inset: { padding: spacing.md, borderRadius: radii.input },
  fullWidth: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  text: { alignSelf: 'center' },
  action: { alignSelf: 'center', marginVertical: -10, maxWidth: '40%' },
});
