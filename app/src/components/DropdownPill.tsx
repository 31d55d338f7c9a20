import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radii, spacing } from '../theme/tokens';
import type { Option, OptionValue } from './Chip';
import { Icon } from './Icon';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface DropdownPillProps {
  label: string;
  onPress: () => void;
  tone?: 'neutral' | 'primary';
  accessibilityLabel?: string;
}

export function DropdownPill({
  label,
  onPress,
  tone = 'neutral',
  accessibilityLabel,
}: DropdownPillProps): ReactElement {
  const { tint } = useColors()[tone];
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel ?? label} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: tint }]}>
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        <Icon name="chevron-down" size={15} tone={tone} />
      </View>
    </Touchable>
  );
}

interface DropdownProps<Value extends OptionValue> {
  /** The sheet's title, and the pill's label while no option is selected. */
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  tone?: DropdownPillProps['tone'];
}

export function Dropdown<Value extends OptionValue>({
  title,
  options,
  value,
  onChange,
  tone,
}: DropdownProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <DropdownPill
        label={selectedLabel ?? title}
        accessibilityLabel={selectedLabel && `${title}: ${selectedLabel}`}
        tone={tone}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={options}
          selectedValues={value === undefined ? [] : [value]}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    alignItems: 'flex-start',
    flexShrink: 1,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 34,
    maxWidth: '100%',
    paddingLeft: 14,
    paddingRight: spacing.md,
    borderRadius: radii.hero,
  },
  label: { flexShrink: 1 },
});
