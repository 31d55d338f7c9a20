import type { Level } from '@sopan/domain/reports/types';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors, Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { radii } from '../theme/tokens';

export interface FillStyle {
  tone?: Tone;
  /** Takes the attainment level's colour instead of the tone's. */
  level?: Level | null;
}

export function getFillColor(colors: Colors, { tone = 'primary', level }: FillStyle): string {
  return level === undefined || level === null ? colors[tone].fill : colors.levels[level];
}

interface ProgressBarProps extends FillStyle {
  /** Null draws an empty track. */
  valuePct: number | null;
  targetPct?: number;
  height?: number;
  /** Omit it when text beside the bar says the same. */
  accessibilityLabel?: string;
}

export function ProgressBar({
  valuePct,
  targetPct,
  height = 8,
  accessibilityLabel,
  ...fillStyle
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const widthPct = clamp(valuePct ?? 0, 0, 100);
  return (
    <View
      accessible={accessibilityLabel !== undefined}
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(widthPct)}
      style={[styles.bar, { height, backgroundColor: colors.muted }]}
    >
      <View
        style={[
          styles.bar,
          { height, width: `${widthPct}%`, backgroundColor: getFillColor(colors, fillStyle) },
        ]}
      />
      {targetPct !== undefined && (
        <View
          style={[
            styles.tick,
            { left: `${clamp(targetPct, 0, 100)}%`, backgroundColor: colors.text },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.pill },
  tick: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, borderRadius: 1 },
});
