import { getLocalDate } from '@focus-buddy-do/functions/domain/timezones';

function isSamePosterDebit(item, entry) {
  return (
    entry.reason === 'tile_spent' &&
    item?.reason === entry.reason &&
    item.refTitle === entry.refTitle
  );
}

/**
 * Returns a `{date, items}` for each local date of `entries`. An item is a ledger entry with an
 * `entryCount`: consecutive tiles of one poster are a single item with their total `delta`.
 */
export function groupLedgerEntries(entries, timezone) {
  const sections = [];
  for (const entry of entries) {
    const date = getLocalDate(entry.createdAt, timezone);
    if (sections.at(-1)?.date !== date) sections.push({ date, items: [] });
    const { items } = sections.at(-1);
    const lastItem = items.at(-1);
    if (isSamePosterDebit(lastItem, entry)) {
      lastItem.delta += entry.delta;
      lastItem.entryCount += 1;
    } else {
      items.push({ ...entry, entryCount: 1 });
    }
  }
  return sections;
}
