/** Returns a sync engine observer that keeps what the screens would display. */
export function createRecordingObserver() {
  const documentsByPath = new Map();
  const status = {};
  const supersededResults = [];

  return {
    status,
    supersededResults,
    getDocument: (collection, id) => documentsByPath.get(`${collection}/${id}`),
    listDocuments(collection) {
      return [...documentsByPath]
        .filter(([path, document]) => document && path.startsWith(`${collection}/`))
        .map(([, document]) => document);
    },
    onStatusChange: (fields) => Object.assign(status, fields),
    onEditsSuperseded: (results) => supersededResults.push(...results),
    onDocumentsChange(collection, changes) {
      changes.forEach(({ id, document }) => documentsByPath.set(`${collection}/${id}`, document));
    },
  };
}
