import { writeDocument } from './adminDatabase.mjs';
import { openTab } from './userActions';

export const TEST_IMAGE_URL =
  'data:image/webp;base64,UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==';

// The negative index sorts these before any published catalogue.
const POSTER_DEFAULTS = {
  imageUrl: TEST_IMAGE_URL,
  cols: 2,
  rows: 2,
  tileCost: 2,
  active: true,
  sortIndex: -1,
  revision: 1,
  syncedAt: new Date(0),
};

const TEST_POSTERS = [
  { id: 'test-pond', title: 'Pond' },
  { id: 'test-peak', title: 'Peak', rows: 3, tileCost: 1 },
  { id: 'test-retired', title: 'Old Harbour', active: false },
];

/** Always writes the same values, so test files that share the emulator can each call it. */
export function storeTestPosters() {
  return Promise.all(
    TEST_POSTERS.map((poster) =>
      writeDocument(`posters/${poster.id}`, { ...POSTER_DEFAULTS, ...poster }),
    ),
  );
}

export async function openWallSection(sectionTitle) {
  await openTab('Wall');
  await openTab(sectionTitle);
}
