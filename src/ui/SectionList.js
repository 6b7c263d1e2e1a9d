import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { flattenSections } from '../utils/flattenSections';
import { CardSegment } from './CardSegment';
import { SectionHeader } from './SectionHeader';
import { SPACING } from './theme';

// The default anchors the scroll position to a row, which would follow a row that is re-sorted.
const NO_SCROLL_ANCHOR = { disabled: true };

const getRowKey = (row) => row.id;
const isItemRow = (row) => row !== undefined && !row.isSectionHeader;
const getRowType = (row) => (isItemRow(row) ? 'item' : 'header');

/**
 * A virtualized list with one card for each of `sections` (`{id, items, title?, color?, action?}`).
 * Items have an `id`, and empty sections are omitted. Other props go to FlashList.
 */
export function SectionList({ sections, renderItem, hasGutter = true, ...props }) {
  const rows = useMemo(() => flattenSections(sections), [sections]);

  function renderRow({ item: row, index }) {
    if (row.isSectionHeader)
      return <SectionHeader title={row.title} color={row.color} action={row.action} />;
    return (
      <CardSegment isFirst={!isItemRow(rows[index - 1])} isLast={!isItemRow(rows[index + 1])}>
        {renderItem(row)}
      </CardSegment>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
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
