import { getRevisionFields } from '../../functions/handlers/support/revisions.js';
import { loadCatalogue } from './loadCatalogue.mjs';

function isUnchanged(poster, storedPoster) {
  return Object.entries(poster).every(([field, value]) => storedPoster?.[field] === value);
}

/**
 * Makes the `posters` collection match the catalogue in one transaction, and returns
 * `{writtenIds, unchangedIds, retiredIds}`. An invalid catalogue throws before any write.
 *
 * An unchanged poster is not rewritten, because a new `syncedAt` makes every device download it.
 * A poster absent from the catalogue is retired, not deleted, because builds still show its image.
 */
export async function publishCatalogue({ db, clock }, catalogueDirectory) {
  const posters = await loadCatalogue(catalogueDirectory);
  const catalogueIds = new Set(posters.map(({ id }) => id));

  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(db.collection('posters'));
    const storedPosters = new Map(docs.map((snapshot) => [snapshot.id, snapshot.data()]));
    const summary = { writtenIds: [], unchangedIds: [], retiredIds: [] };

    function writePoster(id, fields) {
      const revisionFields = getRevisionFields({ revision: 0, ...storedPosters.get(id) });
      const changes = { ...fields, ...revisionFields, updatedAt: clock.now() };
      transaction.set(db.doc(`posters/${id}`), changes, { merge: true });
    }

    for (const poster of posters) {
      if (isUnchanged(poster, storedPosters.get(poster.id))) {
        summary.unchangedIds.push(poster.id);
      } else {
        writePoster(poster.id, poster);
        summary.writtenIds.push(poster.id);
      }
    }
    for (const [id, { active }] of storedPosters) {
      if (active && !catalogueIds.has(id)) {
        writePoster(id, { active: false });
        summary.retiredIds.push(id);
      }
    }
    return summary;
  });
}
