import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { type FillStyle, getFillColor } from '../ProgressBar';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { ChartItem } from './ChartItem';
import { useChartWidth } from './useChartWidth';

const LABEL_HEIGHT = 18;
const MIN_BAR_HEIGHT = 3;
const MIN_COLUMN_WIDTH = 16;
/** The approximate width of one character of a label. */
const CHARACTER_WIDTH = 6.4;

export interface Column extends FillStyle {
  label: string;
  /** Null draws an empty stub. */
  value: number | null;
  valueLabel?: string;
  accessibilityLabel?: string;
  onPress?: () => void;
}

interface ColumnChartProps {
  columns: Column[];
  /** Defaults to the largest value. */
  maxValue?: number;
  target?: { value: number; label: string };
  /** Of the tallest possible bar. */
  height?: number;
  showsValues?: boolean;
}

function getValueLabel({ value, valueLabel }: Column): string {
  return valueLabel ?? (value === null ? '–' : String(value));
}

function DashedLine({ width }: { width: number }): ReactElement {
  const { textSecondary } = useColors();
  return (
    <Svg width={width} height={2}>
      <Line x2={width} y1={1} y2={1} stroke={textSecondary} strokeDasharray={[4, 4]} />
    </Svg>
  );
}

/** Scrolls sideways when its labels would otherwise overlap. */
export function ColumnChart({
  columns,
  maxValue,
  target,
  height = 110,
  showsValues = true,
}: ColumnChartProps): ReactElement {
  const colors = useColors();
  const [availableWidth, onLayout] = useChartWidth();
  const values = columns.map(({ value }) => value ?? 0);
  const scaleMax = Math.max(maxValue ?? 0, target?.value ?? 0, ...values) || 1;
  const labelLengths = columns.map((column) =>
    Math.max(column.label.length, showsValues ? getValueLabel(column).length : 0),
  );
  const columnWidth = Math.max(
    availableWidth / Math.max(columns.length, 1),
    Math.max(0, ...labelLengths) * CHARACTER_WIDTH + 2,
    MIN_COLUMN_WIDTH,
  );
  const chartWidth = columnWidth * columns.length;
  const labelProps = { variant: 'caption', allowFontScaling: false, style: styles.label } as const;

  return (
    <Stack gap={spacing.sm} onLayout={onLayout}>
      <ScrollView horizontal scrollEnabled={chartWidth > availableWidth + 1}>
        {target && (
          <View
            style={[styles.target, { bottom: LABEL_HEIGHT + (height * target.value) / scaleMax }]}
          >
            <DashedLine width={chartWidth} />
          </View>
        )}
        {columns.map((column, index) => (
          <ChartItem
            key={index}
            accessibilityLabel={
              column.accessibilityLabel ?? `${column.label}: ${getValueLabel(column)}`
            }
            onPress={column.onPress}
            style={[
              styles.column,
              { width: columnWidth, height: height + LABEL_HEIGHT * (showsValues ? 2 : 1) + 2 },
            ]}
          >
            {showsValues && (
              <Text {...labelProps} tone="default" weight="semibold">
                {getValueLabel(column)}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                {
                  height: Math.max((height * (column.value ?? 0)) / scaleMax, MIN_BAR_HEIGHT),
                  backgroundColor: column.value ? getFillColor(colors, column) : colors.border,
                },
              ]}
            />
            <Text {...labelProps}>{column.label}</Text>
          </ChartItem>
        ))}
      </ScrollView>
      {target && (
        <Row gap={6}>
          <DashedLine width={20} />
          <Text variant="caption">{target.label}</Text>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '78%',
    maxWidth: 48,
    marginBottom: 2,
    borderRadius: 3,
    borderTopLeftRadius: 7,
    borderTopRightRadius: 7,
  },
  label: { height: LABEL_HEIGHT, lineHeight: LABEL_HEIGHT, fontSize: 11 },
  target: { position: 'absolute', left: 0 },
});
