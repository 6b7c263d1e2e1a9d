/** Returns the server's reason for a refusal, or undefined for a transport failure. */
export function getErrorCode(error) {
  return error.details?.errorCode;
}

/** Returns the user-facing text for a failed callable. */
export function getErrorMessage(error, messagesByErrorCode = {}) {
  const errorCode = getErrorCode(error);
  if (errorCode === undefined) return "Couldn't connect. Check your connection and try again.";
  return messagesByErrorCode[errorCode] ?? "That didn't work. Please try again.";
}
