import { array, boolean, string } from 'yup';
import { createIntegerSchema, createObjectSchema } from './schemas.js';
import { createTextSchema } from './text.js';
import { isTimezone } from './timezones.js';

export const TOPICS = ['study', 'work', 'coding', 'writing', 'fitness', 'other'];
export const MAX_TOPIC_COUNT = 3;
export const MIN_DAILY_GOAL = 1;
export const MAX_DAILY_GOAL = 50;
export const MAX_AVATAR_URL_LENGTH = 40_000;

export const topicSchema = string().oneOf(TOPICS).required();

const displayName = createTextSchema({ label: 'Display name', minLength: 2, maxLength: 30 });

const timezone = string().test(
  'timezone',
  'Choose a timezone from the list',
  (name) => name === undefined || isTimezone(name),
);

const topics = array(topicSchema)
  .max(MAX_TOPIC_COUNT, `Choose up to ${MAX_TOPIC_COUNT} topics`)
  .test('unique', 'Choose each topic once', (list = []) => new Set(list).size === list.length);

// A remote URL would disclose the IP address of every partner who displays it.
const avatarUrl = string()
  .nullable()
  .max(MAX_AVATAR_URL_LENGTH, 'This photo is too large')
  .matches(/^data:image\/(jpeg|png|webp);base64,[A-Za-z0-9+/]+=*$/, 'Choose a photo on your phone');

export const newProfileSchema = createObjectSchema({
  displayName: displayName.defined(),
  timezone: timezone.defined(),
  topics: topics.defined(),
  avatarUrl,
});

export const profileChangesSchema = createObjectSchema({
  displayName,
  timezone,
  topics,
  avatarUrl,
  dailyGoal: createIntegerSchema({
    min: MIN_DAILY_GOAL,
    max: MAX_DAILY_GOAL,
    message: `Choose a goal from ${MIN_DAILY_GOAL} to ${MAX_DAILY_GOAL} tasks`,
  }),
  discoverable: boolean(),
  notifyReminders: boolean(),
  notifyChat: boolean(),
});

/** `fields` is a value of newProfileSchema. */
export function createUserDocument({ id, googleSub, fields, createdAt }) {
  return {
    id,
    googleSub,
    avatarUrl: null,
    dailyGoal: 3,
    discoverable: true,
    notifyReminders: true,
    notifyChat: true,
    blocksBalance: 0,
    blocksEarnedTotal: 0,
    currentStreak: 0,
    bestStreak: 0,
    lastStreakDate: null,
    focusSecTotal: 0,
    createdAt,
    deletedAt: null,
    disabledAt: null,
    revision: 0,
    ...fields,
  };
}

/** Returns the only user fields that a partner may read. */
export function getPublicProfile(user) {
  return { displayName: user.displayName, avatarUrl: user.avatarUrl, topics: user.topics };
}
