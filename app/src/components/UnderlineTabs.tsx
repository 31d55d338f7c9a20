import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useColors } from '../theme/ThemeProvider';
import { MIN_TARGET_SIZE, spacing } from '../theme/tokens';
import type { Option } from './Chip';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value extends string> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  const colors = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const [offsetByValue, setOffsetByValue] = useState<Record<string, number>>({});
  const selectedOffset = offsetByValue[value] ?? 0;
  // Keeps the selected tab and the end of the one before it in view when the tabs overflow.
  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(selectedOffset - 2 * MIN_TARGET_SIZE, 0),
      animated: false,
    });
  }, [selectedOffset]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { borderColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
            }
            onPress={() => onChange(option.value)}
            style={[styles.tab, { borderColor: isSelected ? colors.primary.text : colors.surface }]}
          >
            <Text weight="semibold" tone={isSelected ? 'primary' : 'neutral'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  content: { paddingHorizontal: spacing.lg, gap: 18 },
  tab: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
  },
});
