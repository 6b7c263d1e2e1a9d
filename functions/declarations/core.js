import { applyMutations as handleApplyMutations } from '../handlers/mutations/applyMutations.js';
import { createProfile as handleCreateProfile } from '../handlers/profile/createProfile.js';
import { defineCallable } from '../runtime.js';

export const createProfile = defineCallable(handleCreateProfile);
export const applyMutations = defineCallable(handleApplyMutations);
