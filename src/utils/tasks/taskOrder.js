// Sorts after every YYYY-MM-DD string.
const NO_DUE_DATE = 'none';

function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function compareDueDates(first, second) {
  return compareStrings(first.dueDate ?? NO_DUE_DATE, second.dueDate ?? NO_DUE_DATE);
}

export function compareByCreation(first, second) {
  return first.createdAt - second.createdAt || compareStrings(first.id, second.id);
}

/** Important tasks first, then by due date with undated tasks last, then oldest first. */
export function compareByPriority(first, second) {
  return (
    Number(second.important) - Number(first.important) ||
    compareDueDates(first, second) ||
    compareByCreation(first, second)
  );
}

export function compareByDueDate(first, second) {
  return compareDueDates(first, second) || compareByPriority(first, second);
}
