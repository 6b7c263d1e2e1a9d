import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useImperativeHandle, useMemo, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { flattenSections } from '../utils/flattenSections';
import { CardSegment } from './CardSegment';
import { SectionHeader } from './SectionHeader';
import { SPACING } from './theme';
import { useIncrementalRows } from './useIncrementalRows';
import { useRowReveal } from './useRowReveal';

// The default anchors the scroll position to a row, which would follow a row that is re-sorted.
const NO_SCROLL_ANCHOR = { disabled: true };

// The distance beyond the viewport in which rows are mounted ahead of a scroll.
const DRAW_DISTANCE = 250;

// The default of 2 rows needs several layout passes to fill the first screen.
const INITIAL_DRAW_PROPS = { initialDrawBatchSize: 12 };

const getRowKey = (row) => row.id;
const getRowType = (row) => (row.isSectionHeader ? 'header' : 'item');
const listFirstItemIds = (sections) => sections.map(({ items }) => items[0]?.id);
const listLastItemIds = (sections) => sections.map(({ items }) => items.at(-1)?.id);

const ItemRow = memo(function ItemRow({ item, renderItem, ...segmentProps }) {
  return <CardSegment {...segmentProps}>{renderItem(item)}</CardSegment>;
});

/**
 * A virtualized list with one card for each of `sections` (`{id, items, title?, color?, action?}`).
 * Items have an `id`, and empty sections are omitted. When `revealedItemId` changes, the list
 * scrolls that item into view. `ref` and other props go to FlashList.
 */
export function SectionList({
  ref,
  sections,
  renderItem,
  revealedItemId,
  hasGutter = true,
  onEndReached,
  ...props
}) {
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current, []);
  const rows = useMemo(() => flattenSections(sections), [sections]);
  const renderedRows = useIncrementalRows(rows);
  useRowReveal(listRef, renderedRows, revealedItemId);

  // A new renderRow re-renders every cell, so these keep their identity while they are equal.
  const firstItemIds = useShallow(listFirstItemIds)(sections);
  const lastItemIds = useShallow(listLastItemIds)(sections);
  const renderRow = useCallback(
    ({ item: row }) => {
      if (row.isSectionHeader) {
        return <SectionHeader title={row.title} color={row.color} action={row.action} />;
      }
      return (
        <ItemRow
          item={row}
          renderItem={renderItem}
          isFirst={firstItemIds.includes(row.id)}
          isLast={lastItemIds.includes(row.id)}
        />
      );
    },
    [renderItem, firstItemIds, lastItemIds],
  );

  return (
    <FlashList
      ref={listRef}
      data={renderedRows}
      renderItem={renderRow}
      onEndReached={renderedRows === rows ? onEndReached : undefined}
      drawDistance={DRAW_DISTANCE}
      overrideProps={INITIAL_DRAW_PROPS}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[
        styles.content,
        hasGutter && styles.gutter,
        rows.length === 0 && styles.emptyContent,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  gutter: { paddingHorizontal: SPACING.gutter },
  emptyContent: { flexGrow: 1 },
});
