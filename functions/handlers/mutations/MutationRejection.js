/**
 * Rejects one mutation while the rest of its batch continues. Buffered writes are not rolled back,
 * so a mutation throws this before its first write.
 */
export class MutationRejection extends Error {
  /** `errorCode` is a value of REJECTION_CODES. */
  constructor(errorCode) {
    super(`Mutation rejected with errorCode ${errorCode}`);
    this.errorCode = errorCode;
  }
}
