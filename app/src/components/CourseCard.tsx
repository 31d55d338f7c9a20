import type { Level } from '@sopan/domain/reports/types';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrow } from '../hooks/useIsNarrow';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const SEGMENT_GAP = 4;
const MAX_COLUMN_COUNT = 5;
const MAX_NARROW_COLUMN_COUNT = 3;

export interface OutcomeSegment {
  /** "CO1 · L3". */
  label: string;
  /** The segment is grey with neither a level nor a tone. */
  level?: Level | null;
  tone?: Tone;
}

interface CourseCardProps {
  /** Above the title: "CS301 · Section A". */
  caption: string;
  title: string;
  badge?: ReactNode;
  segments: OutcomeSegment[];
  footnote: string;
  onPress: () => void;
}

/** A course with one coloured segment per outcome. */
export function CourseCard({
  caption,
  title,
  badge,
  segments,
  footnote,
  onPress,
}: CourseCardProps): ReactElement {
  const maxColumnCount = useIsNarrow() ? MAX_NARROW_COLUMN_COUNT : MAX_COLUMN_COUNT;
  const rowCount = Math.ceil(segments.length / maxColumnCount);
  const columnCount = Math.ceil(segments.length / rowCount);
  // Rounded down, because widths that add up to just over 100% would wrap.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <Card onPress={onPress}>
      <Row wraps justify="space-between">
        <Stack gap={2} style={styles.heading}>
          <Text variant="caption">{caption}</Text>
          <Text variant="rowTitle">{title}</Text>
        </Stack>
        {badge}
      </Row>
      {segments.length > 0 && (
        <Row wraps gap={0} align="flex-start" style={styles.segments}>
          {segments.map(({ label, level = null, tone }) => (
            <Stack key={label} gap={spacing.xs} style={[styles.segment, { width }]}>
              <ProgressBar
                valuePct={level === null && !tone ? null : 100}
                level={level}
                tone={tone}
              />
              <Text variant="caption">{label}</Text>
            </Stack>
          ))}
        </Row>
      )}
      <Text variant="secondary">{footnote}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
  segments: { rowGap: spacing.sm, marginRight: -SEGMENT_GAP },
  segment: { paddingRight: SEGMENT_GAP },
});
