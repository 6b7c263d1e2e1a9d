import { create } from 'zustand';
import { getServices } from './runtime';

const STORAGE_KEY = 'appearance';

/** `appearance` is `system`, `light` or `dark`, or null until loaded. It belongs to the device. */
export const useAppearanceStore = create(() => ({ appearance: null }));

export async function loadAppearance() {
  const appearance = (await getServices().storage.getItem(STORAGE_KEY)) ?? 'system';
  useAppearanceStore.setState({ appearance });
}

export function setAppearance(appearance) {
  useAppearanceStore.setState({ appearance });
  return getServices().storage.setItem(STORAGE_KEY, appearance);
}
