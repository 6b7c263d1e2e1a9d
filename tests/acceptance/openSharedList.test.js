import { act, screen, waitFor } from '@testing-library/react-native';
import { startAppInConversation } from '../support/conversationActions';
import { createTestConversation } from '../support/testConversation.mjs';
import { enterText, pressButton } from '../support/userActions';

let conversation;
let device;

beforeEach(async () => {
  conversation = await createTestConversation();
  device = await startAppInConversation(conversation);
  await pressButton('Shared list');
  await screen.findByText(/^Shared with Jonas/);
});

it('returns to the open conversation when its notification is tapped', async () => {
  const route = { name: 'Conversation', params: { matchId: conversation.matchId } };

  act(() => device.push.emitOpen({ userId: conversation.user.userId, route }));

  await screen.findByLabelText('Message Jonas');
  expect(screen.getAllByLabelText('Message Jonas', { includeHiddenElements: true })).toHaveLength(
    1,
  );
});

it('keeps the add-task draft when the partner unmatches', async () => {
  await enterText('Add a task', 'Fix the login');

  await conversation.partner.callFunction('endMatch', { matchId: conversation.matchId });

  await waitFor(() => expect(screen.queryByText(/^Shared with Jonas/)).toBeNull());
  expect(await screen.findByLabelText('Add a task')).toHaveDisplayValue('Fix the login');
});
