// The server dates an edit by its age on the device's clock. A clock that is set forward between
// the edit and its sending inflates that age, and the edit would lose to changes that preceded it.
import { MUTATION_TYPES } from '@focus-buddy-do/functions/domain/mutations';
import { millisecondsInMinute } from 'date-fns/constants';

const MAX_UNVERIFIED_AGE_MS = millisecondsInMinute;

/** Returns the latest server time that is known to precede the new `mutation`. */
export function getMinEditTime({ type, targetId }, { cache, serverClock }) {
  const target = cache.getDocument(MUTATION_TYPES[type].collection, targetId);
  return Math.max(serverClock.getLastReportedTime(), target?.updatedAt ?? 0);
}

/** Resolves to the mutations of `entries`, none of them dated before its `minEditTimeMs`. */
export async function correctEditTimes(entries, { clock, serverClock }) {
  const isOld = ({ mutation }) => clock.now() - mutation.updatedAt > MAX_UNVERIFIED_AGE_MS;
  if (entries.some(isOld)) await serverClock.refreshOffset(MAX_UNVERIFIED_AGE_MS);
  return entries.map(({ mutation, minEditTimeMs = 0 }) => ({
    ...mutation,
    updatedAt: Math.max(mutation.updatedAt, serverClock.convertToDeviceTime(minEditTimeMs)),
  }));
}
