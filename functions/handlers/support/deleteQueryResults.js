const PAGE_SIZE = 500;

/** Deletes every result of `query`. Throws rather than delete a document changed since its read. */
export async function deleteQueryResults(query) {
  let page;
  do {
    page = await query.select().limit(PAGE_SIZE).get();
    if (page.empty) return;
    const batch = query.firestore.batch();
    page.forEach(({ ref, updateTime }) => batch.delete(ref, { lastUpdateTime: updateTime }));
    await batch.commit();
  } while (page.size === PAGE_SIZE);
}
