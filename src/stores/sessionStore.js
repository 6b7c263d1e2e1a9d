import { create } from 'zustand';

/**
 * `account` is `{userId, googleSub, displayName}`, or null when signed out. `signOutReason` is
 * `requested`, `deleted`, `disabled` or `expired` from the start of a sign-out to the next sign-in.
 */
export const useSessionStore = create(() => ({
  isStarting: true,
  account: null,
  signOutReason: null,
  error: null,
}));

export function getAccount() {
  return useSessionStore.getState().account;
}

export function getUserId() {
  return getAccount().userId;
}
