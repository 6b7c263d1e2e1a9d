import { number } from 'yup';
import { uuidSchema } from '../../domain/ids.js';
import { createObjectSchema } from '../../domain/schemas.js';
import { addPlacedTile, getTileCount, WALL_ERROR_CODES } from '../../domain/wall.js';
import { createPayloadError, createRefusalError } from '../support/errors.js';
import { createBalanceChange } from '../support/ledger.js';
import { omitServerFields } from '../support/omitServerFields.js';
import { parsePayload } from '../support/parsePayload.js';
import { getRevisionFields } from '../support/revisions.js';
import { readActiveUser } from '../support/users.js';
import { readOwnBuild } from './builds.js';

const payloadSchema = createObjectSchema({
  buildId: uuidSchema.required(),
  tileIndex: number().integer().min(0).required(),
});

function assertTileIndex(build, tileIndex) {
  const tileCount = getTileCount(build);
  if (tileIndex >= tileCount) {
    const message = `tileIndex must be in [0, ${tileCount}), received ${tileIndex}`;
    throw createPayloadError(message);
  }
}

/** Debits one tile of `build` from `user` and returns the updated user. */
function debitTileCost(transaction, { db, clock }, { user, build }) {
  if (user.blocksBalance < build.tileCost) {
    const message = `blocksBalance ${user.blocksBalance} is below tileCost ${build.tileCost}`;
    throw createRefusalError(WALL_ERROR_CODES.insufficientBalance, message);
  }
  const { ledgerEntry, userFields } = createBalanceChange(user, {
    delta: -build.tileCost,
    reason: 'tile_spent',
    refId: build.id,
    refTitle: build.title,
    createdAt: clock.now(),
  });
  const userChanges = { ...userFields, ...getRevisionFields(user) };
  transaction.create(db.doc(`blockLedger/${ledgerEntry.id}`), ledgerEntry);
  transaction.update(db.doc(`users/${user.id}`), userChanges);
  return { ...user, ...userChanges };
}

/** Buys one tile. A tile that is already placed is not charged again, so a replay is safe. */
export async function placeTile(context, payload) {
  const { buildId, tileIndex } = parsePayload(payloadSchema, payload);
  const { db, clock } = context;

  return db.runTransaction(async (transaction) => {
    const user = await readActiveUser(transaction, context);
    const build = await readOwnBuild(transaction, context, buildId);
    assertTileIndex(build, tileIndex);
    if (build.placedTiles.includes(tileIndex)) return { build, user: omitServerFields(user) };

    const updatedUser = debitTileCost(transaction, context, { user, build });
    const updatedBuild = {
      ...addPlacedTile(build, tileIndex, clock.now()),
      revision: build.revision + 1,
    };
    transaction.set(db.doc(`builds/${buildId}`), updatedBuild);
    return { build: updatedBuild, user: omitServerFields(updatedUser) };
  });
}
