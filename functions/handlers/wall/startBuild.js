import { documentIdSchema, uuidSchema } from '../../domain/ids.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { canExchangeBuild, createBuildDocument, WALL_ERROR_CODES } from '../../domain/wall.js';
import { createAccessError, createRefusalError } from '../support/errors.js';
import { parsePayload } from '../support/parsePayload.js';
import { readActiveUser } from '../support/users.js';

const payloadSchema = createObjectSchema({
  buildId: uuidSchema.required(),
  posterId: documentIdSchema.required(),
});

/** Refuses a request that reuses the id of `storedBuild` without repeating its creation. */
function assertReplay(storedBuild, { userId, posterId }) {
  if (storedBuild.userId !== userId) throw createAccessError('buildId', storedBuild.id);
  if (storedBuild.posterId !== posterId) {
    const message = `Build ${storedBuild.id} has posterId ${storedBuild.posterId}, received ${posterId}`;
    throw createRefusalError(WALL_ERROR_CODES.buildIdConflict, message);
  }
}

async function readActivePoster(transaction, { db }, posterId) {
  const poster = (await transaction.get(db.doc(`posters/${posterId}`))).data();
  if (!poster?.active) {
    const message = `posterId ${posterId} does not exist or is retired`;
    throw createRefusalError(WALL_ERROR_CODES.posterUnavailable, message);
  }
  return poster;
}

async function readBuildInProgress(transaction, { db, userId }) {
  const query = db
    .collection('builds')
    .where('userId', '==', userId)
    .where('state', '==', 'building');
  return (await transaction.get(query)).docs[0]?.data();
}

/** Starts a build at no cost. A build in progress is deleted if it has no tile placed. */
export async function startBuild(context, payload) {
  const { buildId, posterId } = parsePayload(payloadSchema, payload);
  const { db, clock, userId } = context;
  const buildReference = db.doc(`builds/${buildId}`);

  return db.runTransaction(async (transaction) => {
    await readActiveUser(transaction, context);
    const storedBuild = (await transaction.get(buildReference)).data();
    if (storedBuild) {
      assertReplay(storedBuild, { userId, posterId });
      return { build: storedBuild };
    }

    const poster = await readActivePoster(transaction, context, posterId);
    const currentBuild = await readBuildInProgress(transaction, context);
    if (currentBuild) {
      if (!canExchangeBuild(currentBuild)) {
        const message = `Build ${currentBuild.id} has placed tiles and must be finished first`;
        throw createRefusalError(WALL_ERROR_CODES.buildInProgress, message);
      }
      transaction.delete(db.doc(`builds/${currentBuild.id}`));
    }

    const build = createBuildDocument({ id: buildId, userId, poster, createdAt: clock.now() });
    transaction.create(buildReference, build);
    return { build };
  });
}
