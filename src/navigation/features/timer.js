export const timer = { tabs: [], screens: [], overlays: [] };
