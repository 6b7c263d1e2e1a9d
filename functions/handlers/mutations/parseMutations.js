import { array, mixed, string } from 'yup';
import { documentIdSchema, uuidSchema } from '../../domain/ids.js';
import { MAX_BATCH_SIZE, MUTATION_TYPES } from '../../domain/mutations.js';
import { createObjectSchema, timestampSchema } from '../../domain/schemas.js';
import { createAccessError } from '../support/errors.js';
import { parsePayload } from '../support/parsePayload.js';

// yup validates every element of an array that is too long, so the length is checked first.
const envelopeSchema = createObjectSchema({
  userId: documentIdSchema.required(),
  deviceId: uuidSchema.required(),
  sentAt: timestampSchema.required(),
  mutations: array().min(1).max(MAX_BATCH_SIZE).required(),
});

const mutationsSchema = createObjectSchema({
  mutations: array(
    createObjectSchema({
      id: uuidSchema.required(),
      type: string().oneOf(Object.keys(MUTATION_TYPES)).required(),
      targetId: mixed().nullable(),
      fields: mixed().nullable(),
      updatedAt: timestampSchema.required(),
    }),
  ),
});

function parseOrNull(schema, value) {
  const isValid = value !== undefined && schema.isValidSync(value, { strict: true });
  return isValid ? schema.cast(value) : null;
}

/**
 * Throws for an invalid envelope. Otherwise returns the mutations with an invalid `targetId` or
 * `fields` replaced by null, and with `edit`: the device and the server time of the edit.
 */
export function parseMutations(payload, { userId, nowMs }) {
  const envelope = parsePayload(envelopeSchema, payload);
  if (envelope.userId !== userId) throw createAccessError('userId', envelope.userId);
  const { mutations } = parsePayload(mutationsSchema, { mutations: envelope.mutations });

  return mutations.map(({ id, type, targetId, fields, updatedAt }) => {
    const { collection, fieldsSchema } = MUTATION_TYPES[type];
    // Both times come from the device clock, so their difference is independent of its offset.
    const ageMs = Math.max(0, envelope.sentAt - updatedAt);
    return {
      id,
      type,
      collection,
      targetId: parseOrNull(collection === 'users' ? documentIdSchema : uuidSchema, targetId),
      fields: parseOrNull(fieldsSchema, fields),
      edit: { deviceId: envelope.deviceId, editedAt: Math.max(0, nowMs - ageMs) },
    };
  });
}
