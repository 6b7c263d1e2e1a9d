import { number, object } from 'yup';

/** Returns a schema for a required object that has no keys other than those of `shape`. */
export function createObjectSchema(shape = {}) {
  return object(shape).noUnknown('has unknown keys: ${unknown}').required();
}

/** Returns a schema for an integer in [min, max] that reports every failure with `message`. */
export function createIntegerSchema({ min, max, message }) {
  return number().typeError(message).integer(message).min(min, message).max(max, message);
}

/** Epoch milliseconds within the range of Date. */
export const timestampSchema = number().integer().min(0).max(8.64e15);
