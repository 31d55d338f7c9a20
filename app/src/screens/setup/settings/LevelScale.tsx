import type { LevelThresholds } from '@sopan/domain/institution/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useColors } from '../../../theme/ThemeProvider';
import { radii, spacing } from '../../../theme/tokens';

/** The four levels on a scale of 0 to 100% of the class. Thresholds out of order draw an empty scale. */
export function LevelScale({ level1Pct, level2Pct, level3Pct }: LevelThresholds): ReactElement {
  const { levels, muted } = useColors();
  const isInOrder =
    0 < level1Pct && level1Pct < level2Pct && level2Pct < level3Pct && level3Pct <= 100;
  const bands = [
    { level: 0, widthPct: level1Pct, rangeText: `under ${level1Pct}%` },
    { level: 1, widthPct: level2Pct - level1Pct, rangeText: `from ${level1Pct}%` },
    { level: 2, widthPct: level3Pct - level2Pct, rangeText: `from ${level2Pct}%` },
    { level: 3, widthPct: 100 - level3Pct, rangeText: `from ${level3Pct}%` },
  ] as const;
  return (
    <Stack gap={spacing.sm}>
      <Row gap={2} style={[styles.scale, { backgroundColor: muted }]}>
        {isInOrder &&
          bands.map(({ level, widthPct }) => (
            <View
              key={level}
              style={[styles.band, { flex: widthPct, backgroundColor: levels[level] }]}
            />
          ))}
      </Row>
      <Row wraps justify="space-between">
        {bands.map(({ level, rangeText }) => (
          <Stack key={level} accessible gap={0}>
            <Row gap={spacing.xs}>
              <View style={[styles.dot, { backgroundColor: levels[level] }]} />
              <Text variant="label">Level {level}</Text>
            </Row>
            <Text variant="caption">{isInOrder ? rangeText : '–'}</Text>
          </Stack>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  scale: { height: 12, borderRadius: radii.pill, overflow: 'hidden' },
  band: { height: 12, minWidth: 4 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
});
