/** Returns `document` as a callable's response carries it. */
export function omitServerFields(document) {
  const { fieldEdits, syncedAt, ...clientFields } = document;
  return clientFields;
}
