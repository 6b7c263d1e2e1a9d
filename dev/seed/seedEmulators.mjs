import { getServerContext } from '../../functions/runtime.js';
import { publishCatalogue } from '../../scripts/posterCatalogue/publishCatalogue.mjs';
import { SEEDED_ACCOUNTS } from '../testAccounts.mjs';
import { JONAS_TASKS, MAYA_TASKS } from './sampleTasks.mjs';
import { seedConversations } from './seedConversations.mjs';
import { seedTaskHistory } from './seedTaskHistory.mjs';
import { createSeedUser } from './seedUser.mjs';
import { seedWall } from './seedWall.mjs';

/** Fills empty emulators by running the real handlers, so the data obeys every server rule. */
export async function seedEmulators() {
  const serverContext = getServerContext();
  const seededUsers = serverContext.db
    .collection('users')
    .where('googleSub', '==', SEEDED_ACCOUNTS.maya.sub);
  if (!(await seededUsers.get()).empty) return;

  const maya = await createSeedUser(SEEDED_ACCOUNTS.maya, ['study', 'coding']);
  const jonas = await createSeedUser(SEEDED_ACCOUNTS.jonas, ['coding', 'writing']);
  await Promise.all([
    publishCatalogue(serverContext, 'posters'),
    seedTaskHistory(maya, MAYA_TASKS),
  ]);
  // Concurrent histories contend for the emulator's locks, which can abort a transaction.
  await seedTaskHistory(jonas, JONAS_TASKS);
  await seedConversations({ maya, jonas });
  await seedWall(maya);
}
