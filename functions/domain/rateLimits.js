import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

export const RATE_LIMIT_ERROR_CODE = 'rateLimited';

/** For each limited callable, the requests that one user may make in a sliding window. */
export const RATE_LIMITS = {
  sendMessage: { maxCount: 30, windowMs: millisecondsInMinute },
  createInvite: { maxCount: 20, windowMs: millisecondsInHour },
  acceptInvite: { maxCount: 10, windowMs: 10 * millisecondsInMinute },
  reportMatch: { maxCount: 10, windowMs: millisecondsInHour },
};
