import { create } from 'zustand';
import { getServices } from './runtime';

/** `permission` is `granted`, `denied` or `undetermined`, or null until read. */
export const useNotificationStore = create(() => ({ permission: null }));

let lastOperation = Promise.resolve();

/**
 * Runs `operation(push)` after the earlier ones, so that nothing is scheduled after sign-out has
 * cleared the device. A native failure is dropped: the next schedule update repairs the state.
 */
export function enqueuePushOperation(operation) {
  const { push } = getServices();
  lastOperation = lastOperation.then(() => operation(push)).catch(() => {});
  return lastOperation;
}

export function hasNotificationPermission() {
  return useNotificationStore.getState().permission === 'granted';
}

export async function refreshNotificationPermission() {
  useNotificationStore.setState({ permission: await getServices().push.getPermission() });
}

export async function requestNotificationPermission() {
  useNotificationStore.setState({ permission: await getServices().push.requestPermission() });
}

export function resetNotificationStore() {
  useNotificationStore.setState(useNotificationStore.getInitialState());
}
