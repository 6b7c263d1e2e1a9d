function queryOpenReports(db) {
  return db.collection('reports').where('status', '==', 'open');
}

/** Returns the open reports, oldest first. */
export async function readOpenReports({ db }) {
  const { docs } = await queryOpenReports(db).get();
  return docs
    .map((snapshot) => snapshot.data())
    .sort((first, second) => first.createdAt - second.createdAt);
}

export async function closeReport({ db, clock }, reportId) {
  const snapshot = await db.doc(`reports/${reportId}`).get();
  if (snapshot.get('status') !== 'open') throw new Error(`No open report has the id ${reportId}`);
  await snapshot.ref.update({ status: 'closed', closedAt: clock.now() });
}

/** Closes every open report against `reportedId` and returns their count. */
export async function closeReportsAgainstUser(context, reportedId) {
  const { docs } = await queryOpenReports(context.db).where('reportedId', '==', reportedId).get();
  await Promise.all(docs.map(({ id }) => closeReport(context, id)));
  return docs.length;
}
