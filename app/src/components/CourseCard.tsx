import type { Level } from '@sopan/domain/reports/types';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';
import { Row, Stack } from './Stack';
import { Text } from './Text';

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
        <Row wraps gap={6} align="flex-start">
          {segments.map(({ label, level = null, tone }) => (
            <Stack key={label} gap={spacing.xs} style={styles.segment}>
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
  segment: { flexGrow: 1, minWidth: 56, maxWidth: 96 },
});
