import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { Text } from './Text';

interface ProgressRingProps {
  valuePct: number | null;
  /** Shown in the middle: "70", "2/6". */
  label: string;
  size?: number;
  tone?: Tone;
}

export function ProgressRing({
  valuePct,
  label,
  size = 60,
  tone = 'primary',
}: ProgressRingProps): ReactElement {
  const colors = useColors();
  const strokeWidth = size / 10;
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const arcLength = (circumference * clamp(valuePct ?? 0, 0, 100)) / 100;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.muted} />
          {arcLength > 0 && (
            <Circle
              {...circle}
              stroke={colors[tone].fill}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize: size * (label.length > 3 ? 0.22 : 0.27), lineHeight: size * 0.4 }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
