import { formatCalendarDate } from '@focus-buddy-do/functions/domain/calendarDates';
import { writeDocument } from '../support/adminDatabase.mjs';
import { createTestUser } from '../support/testUsers.mjs';

export const LONGEST_NAME = 'Wolfeschlegelsteinhausenberger';
export const RIGHT_TO_LEFT_NAME = 'ليلى عبد الرحمن';
export const CJK_NAME = '山田太郎';
export const LONG_LIST_NAME = 'Everything for the move to the new flat on the fourth floor';
export const LONG_TASK_TITLE =
  'Ask the landlord about the deposit, the keys, the meter readings and whether the old kitchen can stay in the flat 📦';
export const RIGHT_TO_LEFT_TASK_TITLE = 'اتصل بشركة الكهرباء لتغيير العنوان قبل نهاية الشهر';
export const CJK_TASK_TITLE =
  '引っ越しの前に役所で住所変更の手続きをして、電気とガスの会社に連絡する';

/** Creates an account with the longest name and figures of four to six digits. */
export async function createExtremeUser(profileFields) {
  const user = await createTestUser({
    displayName: LONGEST_NAME,
    topics: ['writing', 'fitness', 'coding'],
    ...profileFields,
  });
  await writeDocument(`users/${user.userId}`, {
    blocksBalance: 98_765,
    blocksEarnedTotal: 123_456,
    focusSecTotal: 9_000_000,
    dailyGoal: 50,
    currentStreak: 1095,
    bestStreak: 1095,
    lastStreakDate: formatCalendarDate(new Date()),
  });
  return user;
}
