import { randomUUID } from 'node:crypto';
import {
  addPlacedTile,
  createBuildDocument,
  getTileCount,
} from '@focus-buddy-do/functions/domain/wall';
import { queryDocuments, readDocument, writeDocument } from './adminDatabase.mjs';

export function setBalance({ userId }, blocksBalance) {
  return writeDocument(`users/${userId}`, { blocksBalance });
}

/** Stores a build of a published poster with its first `placedCount` tiles, by default all. */
export async function storeBuild({ userId }, posterId, placedCount) {
  const poster = await readDocument(`posters/${posterId}`);
  let build = createBuildDocument({ id: randomUUID(), userId, poster, createdAt: Date.now() });
  for (const tileIndex of Array(placedCount ?? getTileCount(poster)).keys()) {
    build = addPlacedTile(build, tileIndex, Date.now());
  }
  await writeDocument(`builds/${build.id}`, build);
  return build;
}

/** Stores a finished build of each poster, in the slots from index 0 upward. */
export async function storeHungBuilds({ userId }, posterIds) {
  for (const [slotIndex, posterId] of posterIds.entries()) {
    const { id: buildId } = await storeBuild({ userId }, posterId);
    const id = `${userId}_${slotIndex}`;
    await writeDocument(`wallSlots/${id}`, { id, userId, slotIndex, buildId, revision: 1 });
  }
}

/** Returns the server's copy of the user's wall as `{[slotIndex]: title}`. */
export async function readHungTitles({ userId }) {
  const titles = {};
  const wallSlots = await queryDocuments('wallSlots', ['userId', '==', userId]);
  for (const { slotIndex, buildId } of wallSlots) {
    if (buildId) titles[slotIndex] = (await readDocument(`builds/${buildId}`)).title;
  }
  return titles;
}
