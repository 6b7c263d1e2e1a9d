import { randomUUID } from 'node:crypto';
import { createBuildDocument } from '@focus-buddy-do/functions/domain/wall';

const POSTER = { id: 'koi-pond', title: 'Koi Pond', cols: 2, rows: 2, tileCost: 2, active: true };

/** Stores a 2×2 poster at 2 Blocks a tile, with the given field overrides. */
export async function storePoster({ db }, fields) {
  const poster = { ...POSTER, ...fields };
  await db.doc(`posters/${poster.id}`).set(poster);
}

/** Stores a build of the default poster for the context's user and returns its id. */
export async function storeBuild({ db, clock, userId }, fields) {
  const id = randomUUID();
  const build = createBuildDocument({ id, userId, poster: POSTER, createdAt: clock.now() });
  await db.doc(`builds/${id}`).set({ ...build, ...fields });
  return id;
}

export function storeFinishedBuild(context) {
  return storeBuild(context, {
    placedTiles: [0, 1, 2, 3],
    state: 'finished',
    finishedAt: context.clock.now(),
  });
}

/** Stores a finished build that occupies `slotIndex` and returns its id. */
export async function storeHungBuild(context, slotIndex) {
  const { db, userId } = context;
  const buildId = await storeFinishedBuild(context);
  const id = `${userId}_${slotIndex}`;
  await db.doc(`wallSlots/${id}`).set({ id, userId, slotIndex, buildId, revision: 1 });
  return buildId;
}

/** Returns the user's occupied slots as `{[slotIndex]: buildId}`. */
export async function readOccupiedSlots({ db, userId }) {
  const { docs } = await db.collection('wallSlots').where('userId', '==', userId).get();
  const slots = docs.map((snapshot) => snapshot.data()).filter(({ buildId }) => buildId);
  return Object.fromEntries(slots.map(({ slotIndex, buildId }) => [slotIndex, buildId]));
}
