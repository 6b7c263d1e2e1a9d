/** The text that a user types to confirm account deletion. */
export const DELETE_CONFIRMATION = 'DELETE';
