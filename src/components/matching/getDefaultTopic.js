import { TOPICS } from '@focus-buddy-do/functions/domain/profiles';

export function getDefaultTopic(profile) {
  return profile.topics[0] ?? TOPICS[0];
}
