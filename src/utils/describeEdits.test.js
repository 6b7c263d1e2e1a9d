import { describeRejectedEdit } from './describeEdits';

it.each([
  ['createTask', 'deleted', 'Its list was deleted.'],
  ['updateTask', 'deleted', 'It was deleted before this change arrived.'],
  ['updateTask', 'accountDisabled', 'This account has been disabled.'],
  ['updateTask', 'batchFailed', "This change wasn't accepted."],
])('explains %s rejected as %s', (type, errorCode, expectedReason) => {
  expect(describeRejectedEdit({ mutation: { type, fields: {} }, errorCode }).reason).toBe(
    expectedReason,
  );
});

it('shows the typed notes and steps', () => {
  const fields = { notes: 'Page 12', steps: { added: { title: 'Skim' }, removed: null } };

  expect(describeRejectedEdit({ mutation: { type: 'updateTask', fields } }).details).toBe(
    'Page 12\nSkim',
  );
});
