export const matching = { tabs: [], screens: [], overlays: [] };
