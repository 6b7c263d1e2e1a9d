import { createObjectSchema } from './schemas.js';
import { createTextSchema } from './text.js';

export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_SHARED_LIST_TASK_COUNT = 500;

export const listFieldsSchema = createObjectSchema({
  name: createTextSchema({
    label: 'List name',
    minLength: 1,
    maxLength: MAX_LIST_NAME_LENGTH,
  }).defined(),
});

/** Returns a private list. A shared list overrides `isShared`, `matchId` and `memberIds`. */
export function createListDocument({ id, ownerId, name, createdAt }) {
  return {
    id,
    ownerId,
    name,
    isShared: false,
    matchId: null,
    memberIds: [ownerId],
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    splitAt: null,
    revision: 0,
  };
}
