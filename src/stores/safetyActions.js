import { callFunction } from './runtime';

export const safetyActions = {
  endMatch: (matchId) => callFunction('endMatch', { matchId }),
  blockPartner: (matchId) => callFunction('blockUser', { matchId }),
  reportPartner: (matchId, reason) => callFunction('reportMatch', { matchId, reason }),
};
