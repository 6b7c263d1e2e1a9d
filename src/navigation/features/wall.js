export const wall = { tabs: [], screens: [], overlays: [] };
