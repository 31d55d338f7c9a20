import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import type { ChartPoint } from './ProjectionChart';
import { useChartWidth } from './useChartWidth';

/** The library's labels vary by platform and grow with the text size, so these are overlaid. */
const VALUE_LABEL_OFFSET = 17;
/** Room above the highest point for its label, as a share of the scale. */
const HEADROOM_FACTOR = 1.25;

interface TrendChartProps {
  points: ChartPoint[];
  /** The top of the scale, which starts at 0. Defaults to the largest value. */
  maxValue?: number;
  height?: number;
  tone?: Tone;
  formatValue?: (value: number) => string;
}

/** A few labelled values over time, such as one per term. */
export function TrendChart({
  points,
  maxValue = 0,
  height = 120,
  tone = 'primary',
  formatValue = String,
}: TrendChartProps): ReactElement {
  const colors = useColors();
  const [width, onLayout] = useChartWidth();
  const step = width / Math.max(points.length, 1);
  const color = colors[tone].text;
  const scaleMax = (Math.max(maxValue, ...points.map(({ value }) => value)) || 1) * HEADROOM_FACTOR;
  return (
    <View
      accessible
      role="img"
      aria-label={points.map(({ label, value }) => `${label} ${formatValue(value)}`).join(', ')}
      onLayout={onLayout}
      style={{ overflow: 'hidden' }}
    >
      <LineChart
        // The library starts its animation timers even without `isAnimated`, and never clears them.
        animationDuration={0}
        data={points.map(({ value }) => ({ value }))}
        width={width}
        height={height}
        maxValue={scaleMax}
        spacing={step}
        initialSpacing={step / 2}
        endSpacing={0}
        disableScroll
        areaChart
        color={color}
        thickness={3}
        startFillColor={color}
        endFillColor={color}
        startOpacity={0.2}
        endOpacity={0}
        dataPointsColor={color}
        dataPointsRadius={4.5}
        hideRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisColor={colors.border}
      />
      {points.map(({ label }, index) => (
        <Text
          key={index}
          variant="caption"
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.axisLabel, { left: index * step, width: step }]}
        >
          {label}
        </Text>
      ))}
      {points.map(({ value }, index) => (
        <Text
          key={index}
          variant="caption"
          tone="default"
          weight="semibold"
          align="center"
          allowFontScaling={false}
          style={{
            position: 'absolute',
            left: index * step,
            width: step,
            top: height * (1 - value / scaleMax) - VALUE_LABEL_OFFSET,
          }}
        >
          {formatValue(value)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ axisLabel: { position: 'absolute', bottom: 0, fontSize: 11 } });
