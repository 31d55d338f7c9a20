import type { AssessmentItem } from '@sopan/domain/courses/types';
import { formatMarks } from '@sopan/domain/numbers';
import type { CellPosition, Selection } from '@sopan/domain/records/marksEntry';
import type { AssessmentScore } from '@sopan/domain/scoring/assessmentScore';
import type { ReactElement } from 'react';
import { type Animated, StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { FixedCell } from './FixedCell';
import { getCellContent, MarkCell } from './MarkCell';
import type { ColumnWindow } from './useColumnWindow';
import type { GridLayout } from './useGridLayout';
import type { ScoredStudent } from './useMarksRows';

/** Only the selected row has a `selection`, so that every other row keeps its identity. */
export type GridRow = ScoredStudent & { selection?: Selection };

export interface MarksRowProps {
  row: GridRow;
  items: AssessmentItem[];
  columnWindow: ColumnWindow;
  layout: GridLayout;
  scrollX: Animated.Value;
  onSelect?: (position: CellPosition) => void;
  onOpenStudent: (row: ScoredStudent) => void;
}

export function formatTotal({ status, earnedMarks }: AssessmentScore): string {
  if (status === 'blank') return '';
  return status === 'absent' ? 'AB' : formatMarks(earnedMarks);
}

export function MarksRow(props: MarksRowProps): ReactElement {
  const { row, items, columnWindow, layout, scrollX, onSelect, onOpenStudent } = props;
  const { enrolment, score, selection = null } = row;
  const colors = useColors();
  const backgroundColor = selection ? colors.primary.tint : colors.surface;
  const total = formatTotal(score);
  return (
    <View
      style={[
        styles.row,
        { height: layout.rowHeight, backgroundColor, borderColor: colors.border },
      ]}
    >
      <FixedCell
        width={layout.studentWidth}
        scrollX={scrollX}
        backgroundColor={backgroundColor}
        accessibilityLabel={`${enrolment.name}, ${enrolment.rollNumber}, total ${total || 'blank'}`}
        onPress={() => onOpenStudent(row)}
      >
        <Text variant="label" numberOfLines={1}>
          {enrolment.name}
        </Text>
        <View style={styles.details}>
          <Text variant="caption" numberOfLines={1} ellipsizeMode="head" style={styles.rollNumber}>
            {enrolment.rollNumber}
          </Text>
          <Text
            variant="caption"
            weight="bold"
            tone={score.status === 'complete' ? 'primary' : 'neutral'}
          >
            {total}
          </Text>
        </View>
      </FixedCell>
      <View style={{ width: columnWindow.startIndex * layout.cellWidth }} />
      {items.slice(columnWindow.startIndex, columnWindow.endIndex).map((item) => (
        <MarkCell
          key={item.id}
          {...getCellContent(row, item, selection)}
          width={layout.cellWidth}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  details: { flexDirection: 'row', gap: spacing.xs },
  rollNumber: { flex: 1, fontSize: 11 },
});
