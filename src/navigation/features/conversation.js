export const conversation = { tabs: [], screens: [], overlays: [] };
