import { screen } from '@testing-library/react-native';
import { queryDocuments, readDocument } from '../support/adminDatabase.mjs';
import { selectMenuAction, startAppInConversation } from '../support/conversationActions';
import { findButton, findHeading } from '../support/screenQueries';
import { createTestConversation } from '../support/testConversation.mjs';
import { setServiceReachable } from '../support/testNetwork';
import { enterText, pressButton, pressControl, setKeyboardVisible } from '../support/userActions';

let conversation;
let device;

beforeEach(async () => {
  conversation = await createTestConversation();
  device = await startAppInConversation(conversation);
});

const findReadOnlyStrip = () => screen.findByText('This conversation has ended');

function readBlock() {
  return readDocument(`blocks/${conversation.user.userId}_${conversation.partner.userId}`);
}

async function endMatchAsPartner() {
  await conversation.partner.callFunction('endMatch', { matchId: conversation.matchId });
  await findReadOnlyStrip();
}

describe('unmatching', () => {
  beforeEach(() => selectMenuAction('Unmatch'));

  it('replaces the composer with the read-only strip', async () => {
    await pressButton('Unmatch');

    await findReadOnlyStrip();
    expect(screen.queryByLabelText('Message Jonas')).toBeNull();
  });

  it('gives each member a private copy of the shared tasks', async () => {
    const { user, partner, listId } = conversation;
    await partner.createTask({ listId, title: 'Write API tests' });

    await pressButton('Unmatch');

    await findReadOnlyStrip();
    for (const { userId } of [user, partner]) {
      const privateTasks = await queryDocuments('tasks', ['memberIds', '==', [userId]]);
      expect(privateTasks).toMatchObject([{ title: 'Write API tests', deletedAt: null }]);
    }
  });

  it('displays a failed request in the dialog', async () => {
    setServiceReachable('functions', false);

    await pressButton('Unmatch');

    expect(await screen.findByRole('alert', { name: /Couldn't connect/ })).toBeOnTheScreen();
  });

  it('is disabled while offline', async () => {
    device.setOnline(false);

    const button = await findButton('Unmatch', { disabled: true });
    expect(button).toBeOnTheScreen();
  });
});

describe('reporting', () => {
  beforeEach(() => selectMenuAction('Report'));
  afterEach(() => setKeyboardVisible(false));

  async function submitReport() {
    await pressControl('radio', 'Spam or scam');
    await enterText('Details', 'Sells a course');
    await pressButton('Send report');
    await findHeading('Report sent. Block Jonas?');
  }

  it('requires a reason', async () => {
    await pressButton('Send report');

    expect(await screen.findByRole('alert', { name: 'Choose a reason' })).toBeOnTheScreen();
  });

  // The Jest presets report a fontScale of 2.
  it('hides the reasons above the keyboard when the text is large', async () => {
    await screen.findByRole('radio', { name: 'Spam or scam' });

    setKeyboardVisible(true);
    await enterText('Details', 'Sells a course');

    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('stores the reason', async () => {
    await submitReport();

    const reports = await queryDocuments('reports', ['matchId', '==', conversation.matchId]);
    expect(reports).toMatchObject([{ reason: 'Spam or scam: Sells a course' }]);
  });

  it('offers to block the partner', async () => {
    await submitReport();

    await pressButton('Block');

    await findReadOnlyStrip();
    expect(await readBlock()).toMatchObject({ blockedDisplayName: 'Jonas Richter' });
  });
});

it('blocks the partner from an ended conversation', async () => {
  await endMatchAsPartner();
  await selectMenuAction('Block');

  await pressButton('Block');

  await screen.findByText('Jonas is blocked');
  expect(await readBlock()).toMatchObject({ blockedDisplayName: 'Jonas Richter' });
});

it('keeps a draft readable when the partner unmatches', async () => {
  await enterText('Message Jonas', 'Half a thought');

  await endMatchAsPartner();

  expect(screen.getByText('Half a thought')).toBeOnTheScreen();
});

it('attributes the messages of a deleted account to "Deleted user"', async () => {
  await conversation.sendMessage(conversation.partner, 'Morning!');

  await conversation.partner.callFunction('deleteAccount', { confirmation: 'DELETE' });

  expect(await screen.findByLabelText('Deleted user: Morning!')).toBeOnTheScreen();
  expect(screen.queryByText(/Jonas/)).toBeNull();
});
