import { ValidationError } from 'yup';
import { createPayloadError } from './errors.js';

// A type error quotes the received value, which can be as large as the payload.
const MAX_MESSAGE_LENGTH = 300;

/** Validates `payload` without type coercion and returns it with its text fields trimmed. */
export function parsePayload(schema, payload) {
  try {
    schema.validateSync(payload, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const message = `Invalid ${error.path || 'payload'}: ${error.message}`;
    throw createPayloadError(message.slice(0, MAX_MESSAGE_LENGTH));
  }
  return schema.cast(payload);
}
