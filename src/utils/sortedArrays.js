// Above this many changes, one sort is faster than a binary search and a splice for each.
const MAX_INCREMENTAL_CHANGE_COUNT = 200;

/** Returns the number of leading items that satisfy `isBefore`, by binary search. */
export function findPartitionIndex(items, isBefore) {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(items[middle])) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a sorted copy of `items` with the changes applied. `compare` must be a total order. */
export function updateSortedArray(items, { removed, added }, compare) {
  if (removed.length + added.length === 0) return items;
  if (removed.length + added.length > MAX_INCREMENTAL_CHANGE_COUNT) {
    const removedItems = new Set(removed);
    return items
      .filter((item) => !removedItems.has(item))
      .concat(added)
      .sort(compare);
  }
  const result = items.slice();
  const findIndex = (item) => findPartitionIndex(result, (other) => compare(other, item) < 0);
  removed.forEach((item) => result.splice(findIndex(item), 1));
  added.forEach((item) => result.splice(findIndex(item), 0, item));
  return result;
}
