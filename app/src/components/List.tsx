import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReadResult } from '../hooks/readResult';
import type { PagedResult } from '../hooks/useRead';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing } from '../theme/tokens';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { PendingState } from './ReadStates';
import { RowGroup } from './RowGroup';
import { Screen, type ScreenProps, useContentPadding } from './Screen';
import { SectionHeader } from './SectionHeader';
import { ListSkeleton } from './Skeleton';
import { Spinner } from './Spinner';
import { Stack } from './Stack';

export interface ListProps<Item> {
  result: ReadResult<Item[]> | PagedResult<Item>;
  getKey: (item: Item) => string;
  /** Rows are recycled, so keep their state in the screen. */
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the list, above its rows. */
  header?: ReactNode;
  listFooter?: ReactNode;
  /** Successive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  /** `rows` joins the items into one card; `cards` spaces items that are cards themselves. */
  layout?: 'rows' | 'cards';
  /** False inside a sheet, which has its own margins. */
  hasPadding?: boolean;
}

/** A virtualized list with every read state, paging and pull to refresh. */
export function List<Item>({
  result,
  getKey,
  renderItem,
  empty,
  header,
  listFooter,
  getSectionTitle,
  layout = 'rows',
  hasPadding = true,
}: ListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl();
  const padding = useContentPadding();
  const items = result.data ?? [];
  const paging = 'loadMore' in result && result.hasMore ? result : null;

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const sectionTitle = getSectionTitle?.(item);
    const isOutsideSection = (other: Item | undefined): boolean =>
      other === undefined || getSectionTitle?.(other) !== sectionTitle;
    const isFirst = isOutsideSection(items[index - 1]);
    const isLast = isOutsideSection(items[index + 1]);
    return (
      <Stack style={(isLast || layout === 'cards') && styles.spaced}>
        {isFirst && sectionTitle ? <SectionHeader title={sectionTitle} /> : null}
        {layout === 'rows' ? (
          <RowGroup isFirst={isFirst} isLast={isLast}>
            {renderItem(item, index)}
          </RowGroup>
        ) : (
          renderItem(item, index)
        )}
      </Stack>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={renderCell}
      ListHeaderComponent={header ? <Stack style={styles.spaced}>{header}</Stack> : null}
      ListEmptyComponent={
        <View style={styles.spaced}>
          {result.status === 'ready' ? (
            <EmptyState {...empty} />
          ) : (
            <PendingState status={result.status} skeleton={<ListSkeleton />} />
          )}
        </View>
      }
      ListFooterComponent={
        <Stack>
          {paging && <Spinner />}
          {listFooter}
        </Stack>
      }
      onEndReached={paging?.loadMore}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise a row that is added at the top appears above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={hasPadding ? padding : undefined}
    />
  );
}

type ListScreenProps<Item> = ListProps<Item> &
  Omit<ScreenProps, 'isScrollable' | 'onRefresh' | 'scrollRef'>;

/** `children` are for the screen's sheets. */
export function ListScreen<Item>({ children, ...props }: ListScreenProps<Item>): ReactElement {
  return (
    <Screen {...props} isScrollable={false}>
      <List {...props} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ spaced: { paddingBottom: spacing.md } });
