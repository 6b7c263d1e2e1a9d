import { createTestUser } from '../../support/testUsers.mjs';
import { setBalance, storeBuild, storeHungBuilds } from '../../support/testWall.mjs';

export const LONGEST_POSTER_TITLE = 'Midsummer Night Over the Western Isles 夜';

const HUNG_POSTER_IDS = ['window-cat', 'koi-pond', 'desert-noon', 'form-study', 'night-orbit'];

export async function createUserWithBalance(blocksBalance) {
  const user = await createTestUser();
  await setBalance(user, blocksBalance);
  return user;
}

/** Creates a user with five hung posters, one in the tray and one in progress. */
export async function createUserWithWall() {
  const user = await createUserWithBalance(46);
  await storeHungBuilds(user, HUNG_POSTER_IDS);
  await storeBuild(user, 'the-lighthouse');
  await storeBuild(user, 'alpine-dawn', 2);
  return user;
}
