/** Resolves to the `errorCode` with which `request` is refused, or to null if it succeeds. */
export async function catchErrorCode(request) {
  try {
    await request;
    return null;
  } catch (error) {
    if (!error.details?.errorCode) throw error;
    return error.details.errorCode;
  }
}
