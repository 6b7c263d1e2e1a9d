/**
 * Returns the rows of a SectionList: a header row for each titled section that has items, followed
 * by the items themselves. Not wrapping the items keeps this a plain copy at any length.
 */
export function flattenSections(sections) {
  const chunks = sections
    .filter(({ items }) => items.length > 0)
    .flatMap(({ items, ...header }) => {
      const headerRow = { ...header, id: `header/${header.id}`, isSectionHeader: true };
      return header.title ? [[headerRow], items] : [items];
    });
  return [].concat(...chunks);
}
