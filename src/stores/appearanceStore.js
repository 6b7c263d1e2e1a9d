import { create } from 'zustand';
import { getServices } from './runtime';

const STORAGE_KEY = 'appearance';

/** `appearance` is `system`, `light` or `dark`, or null until loaded. It belongs to the device. */
export const useAppearanceStore = create(() => ({ appearance: null }));

// Native pickers, share sheets and text menus follow the native color scheme, not the app's theme.
function applyAppearance(appearance) {
  getServices().setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  useAppearanceStore.setState({ appearance });
}

export async function loadAppearance() {
  applyAppearance((await getServices().storage.getItem(STORAGE_KEY)) ?? 'system');
}

export function setAppearance(appearance) {
  applyAppearance(appearance);
  return getServices().storage.setItem(STORAGE_KEY, appearance);
}
