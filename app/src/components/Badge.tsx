import type { Level } from '@sopan/domain/reports/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LEVEL_TONES, type Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { radii, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { tint, text } = useColors()[tone];
  return (
    <View style={styles.frame}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="caption" weight="semibold" style={[styles.label, { color: text }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function LevelBadge({ level }: { level: Level | null }): ReactElement {
  if (level === null) return <Badge label="No marks" />;
  return <Badge label={`Level ${level}`} tone={LEVEL_TONES[level]} />;
}

const styles = StyleSheet.create({
  // Keeps the badge as wide as its label in a column, and centred in a row.
  frame: { alignItems: 'flex-start', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.hero,
  },
  label: { flexShrink: 1 },
});
