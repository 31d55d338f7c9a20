import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Assessment, CourseOutcome } from '@sopan/domain/courses/types';
import { formatMarks } from '@sopan/domain/numbers';
import type { CellPosition, Selection } from '@sopan/domain/records/marksEntry';
import type { MarksView } from '@sopan/domain/records/marksView';
import { formatGroup } from '@sopan/domain/records/sessions';
import { getAssessmentMaxMarks } from '@sopan/domain/scoring/assessmentScore';
import { type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useScrollIntoView } from '../../hooks/useScrollIntoView';
import { useColors } from '../../theme/ThemeProvider';
import { spacing } from '../../theme/tokens';
import { FixedCell } from './FixedCell';
import { ItemHeading } from './ItemHeading';
import { type GridRow, MarksRow } from './MarksRow';
import { useColumnWindow } from './useColumnWindow';
import { useGridLayout } from './useGridLayout';
import type { ScoredStudent } from './useMarksRows';

const FIXED_POSITION = { disabled: true };

export interface MarksContentProps {
  assessment: Assessment;
  outcomes: CourseOutcome[];
  rows: ScoredStudent[];
  selection: Selection | null;
  /** Omitted when the marks are read-only. */
  onSelect?: (position: CellPosition) => void;
  onOpenStudent: (row: ScoredStudent) => void;
}

interface MarksGridProps extends MarksContentProps {
  view: MarksView;
  onEditView: () => void;
}

function getRowKey({ enrolment }: GridRow): string {
  return enrolment.studentId;
}

function getViewLabel({ group, showsOnlyIncomplete }: MarksView): string {
  if (group) return formatGroup(group);
  return showsOnlyIncomplete ? 'Missing' : 'Student';
}

/** One vertical list inside one horizontal scroller, so that no two scroll positions can drift. */
export function MarksGrid(props: MarksGridProps): ReactElement {
  const { assessment, outcomes, rows, selection, view, onSelect, onOpenStudent } = props;
  const { items } = assessment;
  const colors = useColors();
  const layout = useGridLayout(items);
  const [columnWindow, moveColumnWindow] = useColumnWindow(layout);
  const bottomInset = useBottomInset();
  const animated = !useReducedMotion();
  const scrollerRef = useRef<ScrollView>(null);
  const listRef = useRef<FlashListRef<GridRow>>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [gridHeight, setGridHeight] = useState(0);
  const [isListLoaded, setIsListLoaded] = useState(false);

  const rowIndex = rows.findIndex(({ enrolment }) => enrolment.studentId === selection?.studentId);
  const columnIndex = items.findIndex(({ id }) => id === selection?.itemId);
  const reportOffsetX = useScrollIntoView({
    start: columnIndex < 0 ? null : columnIndex * layout.cellWidth,
    length: layout.cellWidth,
    viewportLength: isListLoaded ? layout.windowWidth - layout.studentWidth : 0,
    scrollTo: useCallback((x) => scrollerRef.current?.scrollTo({ x, animated }), [animated]),
  });
  const reportOffsetY = useScrollIntoView({
    start: rowIndex < 0 ? null : rowIndex * layout.rowHeight,
    length: layout.rowHeight,
    viewportLength: isListLoaded ? gridHeight - layout.rowHeight : 0,
    scrollTo: useCallback(
      (offset) => listRef.current?.scrollToOffset({ offset, animated }),
      [animated],
    ),
  });
  const onScrollX = useMemo(
    () =>
      Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: true,
        listener: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
          reportOffsetX(nativeEvent.contentOffset.x);
          moveColumnWindow(nativeEvent.contentOffset.x);
        },
      }),
    [scrollX, reportOffsetX, moveColumnWindow],
  );

  const renderRow = useCallback(
    ({ item: row }: { item: GridRow }) => (
      <MarksRow {...{ row, items, columnWindow, layout, scrollX, onSelect, onOpenStudent }} />
    ),
    [items, columnWindow, layout, scrollX, onSelect, onOpenStudent],
  );
  const isViewChanged =
    Boolean(view.group) || view.showsOnlyIncomplete || view.order !== 'rollNumber';
  const viewTone = isViewChanged ? 'primary' : 'default';

  return (
    <Animated.ScrollView
      ref={scrollerRef}
      horizontal
      bounces={false}
      overScrollMode="never"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={1}
      onScroll={onScrollX}
      onLayout={({ nativeEvent }) => setGridHeight(nativeEvent.layout.height)}
      style={styles.fill}
    >
      <View style={{ width: layout.studentWidth + items.length * layout.cellWidth }}>
        <View
          style={[
            styles.header,
            {
              height: layout.rowHeight,
              backgroundColor: colors.background,
              borderColor: colors.border,
            },
          ]}
        >
          <FixedCell
            width={layout.studentWidth}
            scrollX={scrollX}
            backgroundColor={colors.background}
            accessibilityLabel="Sort and filter"
            onPress={props.onEditView}
          >
            <Row gap={spacing.xs}>
              <Text
                variant="label"
                weight="bold"
                tone={viewTone}
                numberOfLines={1}
                style={styles.label}
              >
                {getViewLabel(view)}
              </Text>
              <Icon name="filter" size={15} tone={isViewChanged ? 'primary' : 'neutral'} />
            </Row>
            <Text variant="caption" numberOfLines={1} style={styles.total}>
              {`Total /${formatMarks(getAssessmentMaxMarks(assessment))}`}
            </Text>
          </FixedCell>
          {items.map((item, index) => (
            <ItemHeading
              key={item.id}
              item={item}
              outcomes={outcomes}
              isSelected={index === columnIndex}
              width={layout.cellWidth}
            />
          ))}
        </View>
        <FlashList
          ref={listRef}
          data={rows.map((row, index) =>
            selection && index === rowIndex ? { ...row, selection } : row,
          )}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          onLoad={() => setIsListLoaded(true)}
          onScroll={({ nativeEvent }) => reportOffsetY(nativeEvent.contentOffset.y)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={FIXED_POSITION}
          contentContainerStyle={{ paddingBottom: selection ? 0 : bottomInset }}
        />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', borderBottomWidth: 1 },
  label: { flexShrink: 1 },
  total: { fontSize: 11, textAlign: 'right' },
});
