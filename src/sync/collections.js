/** The collections that the device caches. Lists precede tasks, whose visibility depends on them. */
export const CACHED_COLLECTIONS = [
  'users',
  'lists',
  'tasks',
  'dailyStats',
  'timeSessions',
  'matches',
  'blocks',
  'posters',
  'builds',
  'wallSlots',
  // Values that exist only on the device, such as drafts, as `{id, value}`.
  'localValues',
];

/** Returns the query of each server collection. An incremental one reads only what changed. */
export function getCollectionQueries({ userId, googleSub }) {
  const isMember = ['memberIds', 'array-contains', userId];
  const isOwner = ['userId', '==', userId];
  return {
    users: {
      path: 'users',
      where: [
        ['googleSub', '==', googleSub],
        ['id', '==', userId],
      ],
    },
    lists: { path: 'lists', where: [isMember], isIncremental: true },
    tasks: { path: 'tasks', where: [isMember], isIncremental: true },
    dailyStats: { path: `users/${userId}/dailyStats`, orderBy: ['date', 'desc'], limit: 30 },
    // Starting a session stops the previous one, so only the latest can be open.
    timeSessions: {
      path: 'timeSessions',
      where: [isOwner],
      orderBy: ['firstStartedAt', 'desc'],
      limit: 1,
    },
    matches: { path: 'matches', where: [isMember] },
    blocks: { path: 'blocks', where: [['blockerId', '==', userId]] },
    posters: { path: 'posters', where: [], isIncremental: true },
    builds: { path: 'builds', where: [isOwner] },
    wallSlots: { path: 'wallSlots', where: [isOwner] },
  };
}
