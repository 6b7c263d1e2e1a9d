import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { queryDocuments, readDocument, writeDocument } from '../support/adminDatabase.mjs';
import { findHeading, findTask } from '../support/screenQueries';
import { cancelSearches, createSearchUser } from '../support/searchUsers.mjs';
import { startSignedInApp } from '../support/testDevice';
import { setServiceReachable } from '../support/testNetwork';
import { createTestUser, matchUsers } from '../support/testUsers.mjs';
import { openTab, pressButton, pressControl } from '../support/userActions';

let user;
let device;

afterEach(cancelSearches);

const respondAs = (member, matchId, accepted) =>
  member.callFunction('respondToMatch', { matchId, accepted });

function waitForQueueStatus(expectedStatus) {
  return waitFor(async () => {
    expect((await readDocument(`matchQueue/${user.userId}`))?.status).toBe(expectedStatus);
  });
}

async function openMatching() {
  user = await createSearchUser(Platform.OS);
  device = await startSignedInApp(user);
  await openTab('Chat');
  await pressButton('Find a buddy');
  await pressControl('radio', 'Coding');
}

async function startSearch() {
  await openMatching();
  await pressButton('Search');
  await waitForQueueStatus('searching');
}

async function findPartner() {
  const partner = await createSearchUser(Platform.OS, {
    displayName: 'Jonas Richter',
    topics: ['coding', 'writing'],
  });
  await startSearch();
  const { matchId } = await partner.callFunction('startSearch', { topic: 'coding' });
  await findHeading('You found a buddy');
  return { partner, matchId };
}

describe('an offered match', () => {
  it("shows the partner's profile", async () => {
    await findPartner();

    expect(screen.getByText('Jonas Richter')).toBeOnTheScreen();
    expect(screen.getByText('Writing')).toBeOnTheScreen();
  });

  it('opens a conversation with one shared list when both accept', async () => {
    const { partner, matchId } = await findPartner();

    await pressButton('Accept');
    await findHeading('Waiting for Jonas');
    await respondAs(partner, matchId, true);
    await findHeading('Jonas Richter');
    const lists = await queryDocuments('lists', ['memberIds', 'array-contains', partner.userId]);
    await partner.createTask({ listId: lists[0].id, title: 'Write API tests' });
    await pressButton('Shared list');

    expect(lists).toHaveLength(1);
    expect(await findTask('Write API tests')).toBeOnTheScreen();
  });

  it('returns the user to the queue when the partner skips', async () => {
    const { partner, matchId } = await findPartner();

    await respondAs(partner, matchId, false);

    expect(await screen.findByText(/You're back in the queue/)).toBeOnTheScreen();
  });

  it('continues the search after Skip', async () => {
    await findPartner();

    await pressButton('Skip');

    expect(await screen.findByText('Skipped. Looking for someone else.')).toBeOnTheScreen();
  });

  it('is reported as missed when it expires while the app is in the background', async () => {
    const { matchId } = await findPartner();

    device.setAppState('background');
    await writeDocument(`matches/${matchId}`, { respondBy: Date.now() });
    device.setAppState('active');

    expect(await findHeading('You missed a buddy')).toBeOnTheScreen();
  });

  it('can be accepted again after a failed request', async () => {
    await findPartner();
    setServiceReachable('functions', false);
    await pressButton('Accept');
    await screen.findByText(/^Couldn't connect/);

    setServiceReachable('functions', true);
    await pressButton('Accept');

    expect(await findHeading('Waiting for Jonas')).toBeOnTheScreen();
  });
});

describe('a search', () => {
  it('leaves the queue when the user leaves the screen', async () => {
    await startSearch();

    await pressButton('Back');

    await waitForQueueStatus(undefined);
  });

  it('stays cancelled when its startSearch request is delayed past Cancel', async () => {
    await openMatching();
    const { backend } = device.services;
    const { callFunction } = backend;
    const completedNames = [];
    let releaseRequest;
    const release = new Promise((resolve) => (releaseRequest = resolve));
    jest.spyOn(backend, 'callFunction').mockImplementation(async (name, payload) => {
      if (name === 'startSearch') await release;
      return callFunction(name, payload).finally(() => completedNames.push(name));
    });

    await pressButton('Search');
    await pressButton('Cancel');
    releaseRequest();

    await waitFor(() => expect(completedNames).toEqual(['startSearch', 'cancelSearch']));
    expect(screen.getByRole('heading', { name: 'Pick a topic' })).toBeOnTheScreen();
  });

  it('can be retried after it times out', async () => {
    await startSearch();
    await writeDocument(`matchQueue/${user.userId}`, { expiresAt: Date.now() });
    await findHeading('No buddies free now');

    await pressButton('Retry');

    expect(await findHeading('Searching…')).toBeOnTheScreen();
    await waitForQueueStatus('searching');
  });

  it('keeps the topic when its request fails', async () => {
    await openMatching();
    setServiceReachable('functions', false);

    await pressButton('Search');

    await screen.findByText("Couldn't connect. Check your connection and try again.");
    expect(screen.getByRole('radio', { name: 'Coding' })).toBeChecked();
  });

  it('is disabled offline', async () => {
    await openMatching();

    device.setOnline(false);

    await screen.findByText("You're offline");
    expect(screen.getByRole('button', { name: 'Search' })).toBeDisabled();
  });

  it('becomes available to a hidden user who turns on visibility', async () => {
    await openMatching();
    await user.applyMutation('updateProfile', user.userId, { discoverable: false });

    await pressButton('Turn on visibility');

    expect(await findHeading('Pick a topic')).toBeOnTheScreen();
  });

  it('directs a user with five active matches to the Chat tab', async () => {
    await openMatching();
    for (let count = 0; count < 5; count += 1) await matchUsers(await createTestUser(), user);
    await findHeading('You already have 5 buddies');

    await pressButton('See my buddies');

    expect(await findHeading('Buddies · 5 of 5')).toBeOnTheScreen();
  });
});
