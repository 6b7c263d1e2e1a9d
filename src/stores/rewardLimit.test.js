import { TASK_DEFAULTS } from '@focus-buddy-do/functions/domain/tasks';
import { showToast } from '../utils/toasts';
import { announceRewardLimit } from './rewardLimit';
import { applyTaskDocumentChanges, resetTaskStore } from './taskStore';

jest.mock('../utils/toasts');

const QUEUED_COMPLETION = { done: true, doneBy: 'maya' };
const CONFIRMED_COMPLETION = { ...QUEUED_COMPLETION, doneDate: '2027-01-12' };

function createChanges(fields) {
  return [{ id: 'task', document: { ...TASK_DEFAULTS, id: 'task', listId: 'home', ...fields } }];
}

afterEach(() => {
  resetTaskStore();
  showToast.mockClear();
});

it('explains a queued completion that the server confirms without a reward', () => {
  applyTaskDocumentChanges(createChanges(QUEUED_COMPLETION));

  announceRewardLimit(createChanges(CONFIRMED_COMPLETION));

  expect(showToast).toHaveBeenCalledWith('Done! Only the first 50 tasks of a day earn Blocks.');
});

it.each([
  ['a rewarded completion', QUEUED_COMPLETION, { ...CONFIRMED_COMPLETION, rewarded: true }],
  ['a task imported as done', QUEUED_COMPLETION, QUEUED_COMPLETION],
  ["the partner's completion", {}, { ...CONFIRMED_COMPLETION, doneBy: 'jonas' }],
  ['a later edit of the task', CONFIRMED_COMPLETION, { ...CONFIRMED_COMPLETION, notes: 'Edited' }],
])('shows nothing for %s', (description, previousFields, fields) => {
  applyTaskDocumentChanges(createChanges(previousFields));

  announceRewardLimit(createChanges(fields));

  expect(showToast).not.toHaveBeenCalled();
});
