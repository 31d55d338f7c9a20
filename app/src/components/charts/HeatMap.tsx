import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { withAlpha } from '../../theme/brandColors';
import type { Colors, Tone } from '../../theme/colors';
import { useColors } from '../../theme/ThemeProvider';
import { MIN_TARGET_SIZE, radii, spacing } from '../../theme/tokens';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { ChartItem } from './ChartItem';

const HEADER_HEIGHT = 20;

export interface HeatMapCell {
  text: string;
  /** Shades the cell in the brand colour; 0 is grey. */
  intensity?: 0 | 1 | 2 | 3;
  /** Instead of `intensity`, for example `LEVEL_TONES[level]`. */
  tone?: Tone;
  accessibilityLabel?: string;
  onPress?: () => void;
}

interface HeatMapProps {
  rowLabels: string[];
  columnLabels: string[];
  getCell: (rowIndex: number, columnIndex: number) => HeatMapCell;
}

function getCellColors(colors: Colors, { intensity = 0, tone }: HeatMapCell): [string, string] {
  if (tone && tone !== 'neutral') return [withAlpha(colors[tone].fill, 0.28), colors.text];
  if (intensity === 3) return [colors.primary.fill, colors.onPrimary];
  if (intensity === 2) return [withAlpha(colors.primary.fill, 0.45), colors.text];
  if (intensity === 1) return [withAlpha(colors.primary.fill, 0.16), colors.text];
  return [colors.muted, colors.textSecondary];
}

/** The row labels stay in view while the columns scroll. */
export function HeatMap({ rowLabels, columnLabels, getCell }: HeatMapProps): ReactElement {
  const colors = useColors();
  const fontScale = Math.max(useWindowDimensions().fontScale, 1);
  const headerStyle = { height: HEADER_HEIGHT * fontScale };
  return (
    <Row align="flex-start">
      <Stack gap={spacing.xs} style={styles.rowLabels}>
        <View style={headerStyle} />
        {rowLabels.map((label, rowIndex) => (
          <View key={rowIndex} style={styles.rowLabel}>
            <Text variant="caption" weight="semibold" numberOfLines={2}>
              {label}
            </Text>
          </View>
        ))}
      </Stack>
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        {columnLabels.map((columnLabel, columnIndex) => (
          <Stack key={columnIndex} gap={spacing.xs} style={styles.column}>
            <Text variant="caption" weight="semibold" align="center" style={headerStyle}>
              {columnLabel}
            </Text>
            {rowLabels.map((rowLabel, rowIndex) => {
              const cell = getCell(rowIndex, columnIndex);
              const [backgroundColor, color] = getCellColors(colors, cell);
              return (
                <ChartItem
                  key={rowIndex}
                  accessibilityLabel={
                    cell.accessibilityLabel ?? `${rowLabel}, ${columnLabel}: ${cell.text}`
                  }
                  onPress={cell.onPress}
                  style={[styles.cell, { backgroundColor }]}
                >
                  <Text variant="label" weight="bold" style={{ color }}>
                    {cell.text}
                  </Text>
                </ChartItem>
              );
            })}
          </Stack>
        ))}
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  rowLabels: { maxWidth: '35%' },
  rowLabel: { height: MIN_TARGET_SIZE, justifyContent: 'center' },
  columns: { flexGrow: 1, gap: spacing.xs },
  column: { flexGrow: 1, minWidth: MIN_TARGET_SIZE, maxWidth: 96 },
  cell: {
    height: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
