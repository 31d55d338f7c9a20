import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { useColors } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { useChartWidth } from './useChartWidth';

const LABEL_GAP = 4;
const MARGIN = { top: 22, bottom: 20, horizontal: 26 };
const AXIS_HEIGHT = 18;
const MAX_LABEL_WIDTH = 84;
const MIN_LABEL_WIDTH = 44;
/** Keeps a nearly flat series from looking like a steep one. */
const MIN_VALUE_SPAN = 20;

export interface ChartPoint {
  label: string;
  value: number;
}

interface ProjectionChartProps {
  points: ChartPoint[];
  /** Continues the line, dashed, inside a band from `low` to `high`. */
  projection?: (ChartPoint & { low: number; high: number }) | null;
  /** A horizontal reference line, such as the at-risk limit. */
  threshold?: number;
  height?: number;
  formatValue?: (value: number) => string;
}

export function ProjectionChart({
  points,
  projection,
  threshold,
  height = 120,
  formatValue = (value) => `${Math.round(value)}%`,
}: ProjectionChartProps): ReactElement {
  const colors = useColors();
  const [width, onLayout] = useChartWidth();
  const allPoints = projection ? [...points, projection] : points;
  const values = [
    ...allPoints.map(({ value }) => value),
    ...(projection ? [projection.low, projection.high] : []),
    ...(threshold === undefined ? [] : [threshold]),
  ];
  const middleValue = (Math.min(...values) + Math.max(...values)) / 2;
  const valueSpan = Math.max(Math.max(...values) - Math.min(...values), MIN_VALUE_SPAN);
  const plotHeight = height - MARGIN.top - MARGIN.bottom;
  const lastIndex = allPoints.length - 1;
  const step = (width - 2 * MARGIN.horizontal) / Math.max(lastIndex, 1);
  const getX = (index: number): number =>
    lastIndex === 0 ? width / 2 : MARGIN.horizontal + index * step;
  const getY = (value: number): number =>
    MARGIN.top + plotHeight * (0.5 - (value - middleValue) / valueSpan);
  const toPair = (index: number, value: number): string => `${getX(index)},${getY(value)}`;
  const pairs = points.map(({ value }, index) => toPair(index, value));

  const labelInterval = Math.ceil(MIN_LABEL_WIDTH / step);
  const labelWidth = Math.min(step * labelInterval, MAX_LABEL_WIDTH);
  const stroke = colors.primary.text;
  const description = allPoints.map(({ label, value }) => `${label} ${formatValue(value)}`);
  if (projection) {
    description.push(`range ${formatValue(projection.low)} to ${formatValue(projection.high)}`);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description.join(', ')}
      onLayout={onLayout}
      style={{ height: height + AXIS_HEIGHT }}
    >
      <Svg width={width} height={height} style={styles.plot}>
        {threshold !== undefined && (
          <Line
            x2={width - MARGIN.horizontal}
            y1={getY(threshold)}
            y2={getY(threshold)}
            stroke={colors.danger.fill}
            strokeDasharray={[4, 4]}
          />
        )}
        {projection && points.length > 0 && (
          <>
            <Polygon
              points={`${pairs.at(-1)} ${toPair(lastIndex, projection.high)} ${toPair(lastIndex, projection.low)}`}
              fill={stroke}
              fillOpacity={0.2}
            />
            <Polyline
              points={`${pairs.at(-1)} ${toPair(lastIndex, projection.value)}`}
              fill="none"
              stroke={stroke}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeDasharray={[3, 6]}
            />
          </>
        )}
        <Polyline
          points={pairs.join(' ')}
          fill="none"
          stroke={stroke}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {points.map(({ value }, index) => (
          <Circle key={index} cx={getX(index)} cy={getY(value)} r={4.5} fill={stroke} />
        ))}
      </Svg>
      {threshold !== undefined && (
        <Text
          variant="caption"
          tone="danger"
          allowFontScaling={false}
          style={[styles.label, styles.thresholdLabel, { top: getY(threshold) - AXIS_HEIGHT / 2 }]}
        >
          {formatValue(threshold)}
        </Text>
      )}
      {allPoints.map(({ label, value }, index) => {
        if ((lastIndex - index) % labelInterval !== 0) return null;
        const textProps = {
          variant: 'caption',
          numberOfLines: 1,
          allowFontScaling: false,
        } as const;
        const neighbors = [allPoints[index - 1], allPoints[index + 1]];
        // Above a dip, the label would cross the line.
        const isDip = neighbors.every((point) => !point || point.value >= value);
        const top = isDip ? getY(value) + LABEL_GAP : getY(value) - MARGIN.top;
        return (
          <View
            key={index}
            style={[styles.labels, { left: getX(index) - labelWidth / 2, width: labelWidth }]}
          >
            <Text {...textProps} tone="default" weight="semibold" style={[styles.label, { top }]}>
              {formatValue(value)}
            </Text>
            <Text {...textProps} style={styles.label}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { position: 'absolute' },
  labels: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'space-between' },
  thresholdLabel: { position: 'absolute', right: -LABEL_GAP },
  label: { fontSize: 11, textAlign: 'center' },
});
