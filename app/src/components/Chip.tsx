import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useColors } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** Shown in option sheets only. */
  description?: string;
  icon?: IconName;
}

interface ChipProps {
  label: string;
  isSelected?: boolean;
  icon?: IconName;
  onPress: () => void;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected = false,
  icon,
  onPress,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const colors = useColors();
  const { playHaptic } = useServices();
  const color = isSelected ? colors.onPrimary : colors.textSecondary;
  const backgroundColor = isSelected ? colors.primary.fill : colors.muted;
  return (
    <Touchable
      aria-selected={isSelected}
      aria-label={accessibilityLabel ?? label}
      style={styles.target}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice out of a few, on as many lines as they need. */
export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** One choice on a single line that scrolls from one edge of the screen to the other. */
export function FilterChips<Value extends OptionValue>(props: ChipGroupProps<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radii.hero,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { paddingHorizontal: spacing.lg },
});
