import { formatMarks } from '@sopan/domain/numbers';
import { getAssessmentMaxMarks } from '@sopan/domain/scoring/assessmentScore';
import { chunk } from 'es-toolkit';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { useColors } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../theme/tokens';
import { ItemHeading } from './ItemHeading';
import { getCellContent, MarkCell } from './MarkCell';
import type { MarksContentProps } from './MarksGrid';
import { formatTotal } from './MarksRow';
import { useGridLayout } from './useGridLayout';

const TILE_GAP = 6;
const TILE_PADDING = spacing.xs;
/** A tile's heading and cell, in row heights. */
const TILE_ROW_COUNT = 1.8;

/** All of one student's questions at once, wrapped like the front page of an answer script. */
export function StudentMarksView(
  props: MarksContentProps & { rowIndex: number },
): ReactElement | null {
  const { assessment, outcomes, rows, rowIndex, selection, onSelect, onOpenStudent } = props;
  const colors = useColors();
  const paddingBottom = spacing.md + useBottomInset();
  const { windowWidth, minCellWidth, rowHeight } = useGridLayout(assessment.items);
  const scrollerRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  const lineWidth = windowWidth - 2 * spacing.lg + TILE_GAP;
  const columnCount = Math.floor(lineWidth / (minCellWidth + 2 * TILE_PADDING + TILE_GAP));
  const cellWidth = lineWidth / columnCount - TILE_GAP - 2 * TILE_PADDING;
  const tileHeight = TILE_ROW_COUNT * rowHeight;
  const itemIndex = assessment.items.findIndex(({ id }) => id === selection?.itemId);
  const reportOffset = useScrollIntoView({
    start: itemIndex < 0 ? null : Math.floor(itemIndex / columnCount) * (tileHeight + TILE_GAP),
    length: tileHeight + spacing.md,
    viewportLength: viewportHeight,
    scrollTo: useCallback((y) => scrollerRef.current?.scrollTo({ y, animated: false }), []),
  });

  const row = rows[rowIndex];
  if (!row) return null;
  const renderStepButton = (step: 1 | -1): ReactElement => {
    const otherRow = rows[rowIndex + step];
    return (
      <IconButton
        icon={step > 0 ? 'chevron-forward' : 'chevron-back'}
        label={step > 0 ? 'Next student' : 'Previous student'}
        isDisabled={!otherRow}
        onPress={() => otherRow && onOpenStudent(otherRow)}
      />
    );
  };
  const maxMarks = formatMarks(getAssessmentMaxMarks(assessment));
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Row
        gap={spacing.xs}
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        {renderStepButton(-1)}
        <Stack fills gap={0}>
          <Text variant="rowTitle" role="heading" numberOfLines={1}>
            {row.enrolment.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {`${row.enrolment.rollNumber} · ${rowIndex + 1} of ${rows.length}`}
          </Text>
        </Stack>
        <Badge
          label={`${formatTotal(row.score) || '–'} / ${maxMarks}`}
          tone={row.score.status === 'complete' ? 'primary' : 'neutral'}
        />
        {renderStepButton(1)}
      </Row>
      <ScrollView
        ref={scrollerRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => reportOffset(nativeEvent.contentOffset.y)}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        contentContainerStyle={[styles.tiles, { paddingBottom }]}
      >
        {chunk(assessment.items, columnCount).map((lineItems) => (
          <Row key={lineItems[0]?.id} gap={TILE_GAP}>
            {lineItems.map((item) => {
              const isSelected = item.id === selection?.itemId;
              const backgroundColor = isSelected ? colors.primary.tint : colors.surface;
              return (
                <View
                  key={item.id}
                  style={[
                    styles.tile,
                    { height: tileHeight, backgroundColor, borderColor: colors.border },
                  ]}
                >
                  <ItemHeading {...{ item, outcomes, isSelected }} width={cellWidth} />
                  <Row fills>
                    <MarkCell
                      {...getCellContent(row, item, selection)}
                      width={cellWidth}
                      onSelect={onSelect}
                    />
                  </Row>
                </View>
              );
            })}
          </Row>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { padding: spacing.xs, borderBottomWidth: 1 },
  tiles: { gap: TILE_GAP, paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  tile: {
    paddingTop: 6,
    paddingHorizontal: TILE_PADDING - 1,
    borderWidth: 1,
    borderRadius: radii.input,
  },
});
