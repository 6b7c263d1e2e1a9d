import { randomUUID } from 'node:crypto';
import { millisecondsInMinute } from 'date-fns/constants';
import { set as setTimeFields } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { applyMutations } from '../../functions/handlers/mutations/applyMutations.js';
import { createProfile } from '../../functions/handlers/profile/createProfile.js';
import { getServerContext } from '../../functions/runtime.js';
import { createHeadlessClient, createMutationsPayload } from '../headlessClient.mjs';

const ACCOUNT_AGE_DAYS = 31;

/** Creates an account in this machine's timezone that calls handlers at a settable past time. */
export async function createSeedUser(googleAccount, topics) {
  const { userId } = await createHeadlessClient(googleAccount);
  const deviceId = randomUUID();
  const token = { firebase: { identities: { 'google.com': [googleAccount.sub] } } };
  let timeMs = subDays(Date.now(), ACCOUNT_AGE_DAYS).getTime();
  const clock = { now: () => Math.min(timeMs, Date.now()) };
  const callHandler = (handler, payload) =>
    handler({ ...getServerContext(), clock, userId, token }, payload);

  const { timeZone: timezone } = Intl.DateTimeFormat().resolvedOptions();
  await callHandler(createProfile, { displayName: googleAccount.name, timezone, topics });

  return {
    userId,
    callHandler,
    setTime({ daysAgo, hours }) {
      timeMs = setTimeFields(subDays(Date.now(), daysAgo), { hours, minutes: 0 }).getTime();
    },
    advanceMinutes(minuteCount) {
      timeMs += minuteCount * millisecondsInMinute;
    },
    async applyEdits(edits) {
      const payload = createMutationsPayload({ userId, deviceId, edits, nowMs: clock.now() });
      const { results } = await callHandler(applyMutations, payload);
      const rejection = results.find(({ status }) => status === 'rejected');
      if (rejection) throw new Error(`A seed mutation was rejected: ${rejection.errorCode}`);
    },
  };
}
