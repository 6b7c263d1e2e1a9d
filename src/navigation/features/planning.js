export const planning = { tabs: [], screens: [], overlays: [] };
