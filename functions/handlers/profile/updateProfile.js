import { isDeepStrictEqual } from 'node:util';
import { REJECTION_CODES } from '../../domain/mutations.js';
import { getPublicProfile } from '../../domain/profiles.js';
import { queryOpenMatches } from '../matching/matchQueries.js';
import { resolveFieldConflicts } from '../mutations/conflicts.js';
import { MutationRejection } from '../mutations/MutationRejection.js';

async function copyProfileToMatches({ db, documents, userId }, profile) {
  const matches = await documents.readQuery(queryOpenMatches(db, userId));
  for (const match of matches) {
    documents.write('matches', { ...match, profiles: { ...match.profiles, [userId]: profile } });
  }
}

export async function updateProfile(batch, { targetId, fields, edit }) {
  const { documents, userId } = batch;
  if (targetId !== userId) throw new MutationRejection(REJECTION_CODES.notFound);

  const user = await documents.read('users', userId);
  const { winningFields, fieldEdits, isSuperseded } = resolveFieldConflicts(user, fields, edit);
  const changedUser = { ...user, ...winningFields, fieldEdits };
  documents.write('users', changedUser);

  const profile = getPublicProfile(changedUser);
  if (!isDeepStrictEqual(profile, getPublicProfile(user))) {
    await copyProfileToMatches(batch, profile);
  }
  return { isSuperseded };
}
