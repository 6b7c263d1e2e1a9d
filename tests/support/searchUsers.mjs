import { createTestUser } from './testUsers.mjs';

// The test runners share one queue. At 8 hours apart, their searchers are not paired.
const TIMEZONES_BY_PLATFORM = { web: 'UTC', ios: 'Asia/Singapore', android: 'Pacific/Pitcairn' };

const searchUsers = [];

/** Creates a user in the timezone that is reserved for `platform`. */
export async function createSearchUser(platform, profileFields) {
  const user = await createTestUser({
    timezone: TIMEZONES_BY_PLATFORM[platform],
    ...profileFields,
  });
  searchUsers.push(user);
  return user;
}

/** Removes every user of createSearchUser from the queue. Call it after each test. */
export async function cancelSearches() {
  for (const user of searchUsers.splice(0)) await user.callFunction('cancelSearch');
}
