import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { LevelBadge } from '../Badge';
import { type FillStyle, ProgressBar } from '../ProgressBar';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { ChartItem } from './ChartItem';

const MAX_CODE_LENGTH = 5;
const MAX_WORD_LENGTH = 10;
const MAX_INLINE_VALUE_LENGTH = 6;
const CODE_CHARACTER_WIDTH = 10;
const WORD_CHARACTER_WIDTH = 8;

export interface TargetBar extends FillStyle {
  label: string;
  /** The share of the track that is filled; null leaves it empty. */
  valuePct: number | null;
  valueLabel: string;
  targetPct?: number;
  accessibilityLabel?: string;
  onPress?: () => void;
}

function describeBar({ label, valueLabel, level }: TargetBar): string {
  return `${label}: ${valueLabel}${typeof level === 'number' ? `, level ${level}` : ''}`;
}

/** A narrow screen and a level badge each take room from the label. */
function getMaxInlineLabelLength(isNarrow: boolean, hasBadges: boolean): number {
  if (isNarrow && hasBadges) return 0;
  return isNarrow || hasBadges ? MAX_CODE_LENGTH : MAX_WORD_LENGTH;
}

function estimateTextWidth(length: number): number {
  return (
    length * (length > MAX_INLINE_VALUE_LENGTH ? WORD_CHARACTER_WIDTH : CODE_CHARACTER_WIDTH) + 6
  );
}

/** A bar with a `level` gets its badge. Long labels go above their bars. */
export function TargetBars({ bars }: { bars: TargetBar[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const hasBadges = bars.some(({ level }) => level !== undefined);
  const labelLength = Math.max(0, ...bars.map(({ label }) => label.length));
  const valueLength = Math.max(0, ...bars.map(({ valueLabel }) => valueLabel.length));
  const isInline =
    labelLength <= getMaxInlineLabelLength(isNarrow, hasBadges) &&
    valueLength <= MAX_INLINE_VALUE_LENGTH;
  const getTextWidth = (length: number): number => estimateTextWidth(length) * fontScale;

  return (
    <View>
      {bars.map((bar, index) => {
        const { valuePct, targetPct, tone, level } = bar;
        const track = (
          <ProgressBar valuePct={valuePct} targetPct={targetPct} tone={tone} level={level} />
        );
        return (
          <ChartItem
            key={index}
            accessibilityLabel={bar.accessibilityLabel ?? describeBar(bar)}
            onPress={bar.onPress}
            style={[styles.bar, !isInline && styles.stacked]}
          >
            <Row>
              <Text
                weight="semibold"
                style={isInline ? { minWidth: getTextWidth(labelLength) } : styles.stackedLabel}
              >
                {bar.label}
              </Text>
              {isInline && <Stack fills>{track}</Stack>}
              <Text
                weight="bold"
                align="right"
                tone={valuePct === null ? 'neutral' : 'default'}
                style={isInline ? { minWidth: getTextWidth(valueLength) } : styles.stackedValue}
              >
                {bar.valueLabel}
              </Text>
              {level !== undefined && <LevelBadge level={level} />}
            </Row>
            {!isInline && track}
          </ChartItem>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  stacked: { gap: spacing.sm, paddingVertical: spacing.sm },
  stackedLabel: { flex: 1 },
  stackedValue: { maxWidth: '50%' },
});
