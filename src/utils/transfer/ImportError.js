/** Input that cannot be imported. `message` is written for the user. */
export class ImportError extends Error {
  name = 'ImportError';
}
