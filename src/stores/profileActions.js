import { newProfileSchema, profileChangesSchema } from '@focus-buddy-do/functions/domain/profiles';
import { cacheDocuments, callFunction, enqueueEdit } from './runtime';
import { getUserId } from './sessionStore';

async function createProfile(values) {
  const { user } = await callFunction('createProfile', newProfileSchema.validateSync(values));
  cacheDocuments('users', [user]);
}

function updateProfile(changes) {
  return enqueueEdit('updateProfile', getUserId(), profileChangesSchema.validateSync(changes));
}

export const profileActions = { createProfile, updateProfile };
