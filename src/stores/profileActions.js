import { newProfileSchema, profileChangesSchema } from '@focus-buddy-do/functions/domain/profiles';
import { enqueueEdit, getSyncEngine } from './runtime';
import { getUserId } from './sessionStore';

async function createProfile(values) {
  // A response that arrives after an account switch must not reach the new account's engine.
  const engine = getSyncEngine();
  const { user } = await engine.callFunction(
    'createProfile',
    newProfileSchema.validateSync(values),
  );
  engine.updateCache('users', { changedDocuments: [user] });
}

function updateProfile(changes) {
  return enqueueEdit('updateProfile', getUserId(), profileChangesSchema.validateSync(changes));
}

export const profileActions = { createProfile, updateProfile };
