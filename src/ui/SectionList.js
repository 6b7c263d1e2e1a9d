import { FlashList } from '@shopify/flash-list';
import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { flattenSections } from '../utils/flattenSections';
import { CardSegment } from './CardSegment';
import { SectionHeader } from './SectionHeader';
import { SPACING } from './theme';

// The default anchors the scroll position to a row, which would follow a row that is re-sorted.
const NO_SCROLL_ANCHOR = { disabled: true };

// The distance beyond the viewport in which rows are mounted ahead of a scroll.
const DRAW_DISTANCE = 250;

// The default of 2 rows needs several layout passes to fill the first screen.
const INITIAL_DRAW_PROPS = { initialDrawBatchSize: 12 };

const getRowKey = (row) => row.id;
const isItemRow = (row) => row !== undefined && !row.isSectionHeader;
const getRowType = (row) => (isItemRow(row) ? 'item' : 'header');

const ItemRow = memo(function ItemRow({ item, renderItem, ...segmentProps }) {
  return <CardSegment {...segmentProps}>{renderItem(item)}</CardSegment>;
});

/**
 * A virtualized list with one card for each of `sections` (`{id, items, title?, color?, action?}`).
 * Items have an `id`, and empty sections are omitted. Other props go to FlashList.
 */
export function SectionList({ sections, renderItem, hasGutter = true, ...props }) {
  const rows = useMemo(() => flattenSections(sections), [sections]);
  // The first frame with content mounts only the visible rows.
  const drawDistance = useDeferredValue(rows.length > 0 ? DRAW_DISTANCE : 0, 0);

  function renderRow({ item: row, index }) {
    if (row.isSectionHeader)
      return <SectionHeader title={row.title} color={row.color} action={row.action} />;
    return (
      <ItemRow
        item={row}
        renderItem={renderItem}
        isFirst={!isItemRow(rows[index - 1])}
        isLast={!isItemRow(rows[index + 1])}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      drawDistance={drawDistance}
      overrideProps={INITIAL_DRAW_PROPS}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={hasGutter ? styles.paddedContent : styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  paddedContent: { paddingBottom: SPACING.xl, paddingHorizontal: SPACING.gutter },
});
