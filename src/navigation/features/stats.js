export const stats = { tabs: [], screens: [], overlays: [] };
