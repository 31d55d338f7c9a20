import type { AssessmentItem } from '@sopan/domain/courses/types';
import { formatCellValue } from '@sopan/domain/records/cells';
import type { CellPosition, Selection } from '@sopan/domain/records/marksEntry';
import type { CellValue } from '@sopan/domain/records/types';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useColors } from '../../theme/ThemeProvider';
import { radii } from '../../theme/tokens';
import type { ScoredStudent } from './useMarksRows';

/** Primitives and stable references only, so that a key press renders no other cell of the row. */
interface CellContent {
  studentId: string;
  studentName: string;
  item: AssessmentItem;
  value: CellValue;
  isPending: boolean;
  /** False for a question outside the best N of its choice group. */
  isCounted: boolean;
  /** Null unless this cell is selected. */
  selection: Selection | null;
}

interface MarkCellProps extends CellContent {
  width: number;
  /** Omitted when the marks are read-only. */
  onSelect?: (position: CellPosition) => void;
}

export function getCellContent(
  { enrolment, cells, pendingCellIds, score }: ScoredStudent,
  item: AssessmentItem,
  rowSelection: Selection | null,
): CellContent {
  return {
    studentId: enrolment.studentId,
    studentName: enrolment.name,
    item,
    value: cells[item.id]?.value ?? null,
    isPending: pendingCellIds.has(item.id),
    isCounted: score.countedItems.some((countedItem) => countedItem.item.id === item.id),
    selection: rowSelection?.itemId === item.id ? rowSelection : null,
  };
}

function getCellText({ item, value, selection }: CellContent): string {
  if (selection?.typedText) return selection.typedText;
  if (value === null) return selection ? '' : '–';
  return value === 'absent' ? 'AB' : formatCellValue(item.id, value);
}

export const MarkCell = memo(function MarkCell(props: MarkCellProps): ReactElement {
  const { studentId, studentName, item, value, isPending, isCounted, selection, onSelect } = props;
  const colors = useColors();
  const isRefused = Boolean(selection?.errorMessage);
  const isMark = typeof value === 'number';
  const isSetAside = isMark && !isCounted;
  const notes = `${isSetAside ? ', not counted' : ''}${isPending ? ', not synced yet' : ''}`;
  const textTone = isMark && isCounted ? 'default' : 'neutral';
  return (
    <Touchable
      aria-label={`${studentName}, ${item.label}: ${formatCellValue(item.id, value)}${notes}`}
      aria-selected={selection !== null}
      disabled={!onSelect}
      onPress={() => onSelect?.({ studentId, itemId: item.id })}
      style={[styles.cell, { width: props.width }]}
    >
      {selection && (
        <View
          style={[
            styles.frame,
            isRefused
              ? { backgroundColor: colors.danger.tint, borderColor: colors.danger.fill }
              : { backgroundColor: colors.surface, borderColor: colors.primary.fill },
          ]}
        />
      )}
      <Text
        variant={isMark || selection?.typedText ? 'rowTitle' : 'label'}
        tone={isRefused ? 'danger' : textTone}
        weight={value === null && !selection ? 'regular' : undefined}
        numberOfLines={1}
        style={isSetAside && !selection && styles.setAside}
      >
        {getCellText(props)}
      </Text>
      {isPending && <View style={[styles.dot, { backgroundColor: colors.warning.fill }]} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    top: 4,
    right: 2,
    bottom: 4,
    left: 2,
    borderWidth: 2,
    borderRadius: 10,
  },
  setAside: { textDecorationLine: 'line-through' },
  dot: { position: 'absolute', top: 10, right: 8, width: 6, height: 6, borderRadius: radii.pill },
});
