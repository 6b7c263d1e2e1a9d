export const settings = { tabs: [], screens: [], overlays: [] };
