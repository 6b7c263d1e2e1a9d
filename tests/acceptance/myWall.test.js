import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deferCalls } from '../support/callInterception';
import { findButton } from '../support/screenQueries';
import { startSignedInApp } from '../support/testDevice';
import { setServiceReachable } from '../support/testNetwork';
import { createTestUser } from '../support/testUsers.mjs';
import { readHungTitles, storeBuild, storeHungBuilds } from '../support/testWall.mjs';
import { pressButton } from '../support/userActions';
import { openWallSection, storeTestPosters } from '../support/wallScreen';

let user;

beforeAll(storeTestPosters);
beforeEach(async () => {
  user = await createTestUser();
});

async function openSection(sectionTitle) {
  const device = await startSignedInApp(user);
  await openWallSection(sectionTitle);
  return device;
}

function waitForServerWall(expectedTitles) {
  return waitFor(async () => expect(await readHungTitles(user)).toEqual(expectedTitles));
}

it('displays the empty state until a build is finished', async () => {
  await storeBuild(user, 'test-pond', 3);

  await openSection('My Wall');

  expect(await screen.findByText('Build a poster to decorate your wall')).toBeOnTheScreen();
});

it('keeps a retired poster on the wall', async () => {
  await storeHungBuilds(user, ['test-retired']);

  await openSection('My Wall');

  expect(await findButton('Spot 1: Old Harbour')).toBeOnTheScreen();
});

it('hangs a poster from the tray with two taps', async () => {
  await storeBuild(user, 'test-pond');
  await openSection('My Wall');

  await pressButton('Hang Pond');
  await pressButton('Spot 5: empty');

  expect(await findButton('Spot 5: Pond')).toBeOnTheScreen();
  await waitForServerWall({ 4: 'Pond' });
});

it('keeps a finished poster in the tray when the wall is full', async () => {
  await storeHungBuilds(user, Array(12).fill('test-peak'));
  await storeBuild(user, 'test-pond');
  await openSection('Build');

  await pressButton('Hang on My Wall');

  expect(await screen.findByText('Your wall is full')).toBeOnTheScreen();
  expect(await findButton('Hang Pond')).toBeOnTheScreen();
});

describe('with two hung posters', () => {
  let device;

  beforeEach(async () => {
    await storeHungBuilds(user, ['test-pond', 'test-peak']);
    device = await openSection('My Wall');
    await findButton('Spot 1: Pond');
  });

  it('swaps them without a drag', async () => {
    await pressButton('Spot 1: Pond');
    await pressButton('Move');
    await pressButton('Spot 2: Peak');

    expect(await findButton('Spot 1: Peak')).toBeOnTheScreen();
    await waitForServerWall({ 0: 'Peak', 1: 'Pond' });
  });

  it('restores a long-pressed poster to its slot with Undo', async () => {
    fireEvent(await findButton('Spot 2: Peak'), 'longPress');
    await waitForServerWall({ 0: 'Pond' });

    await pressButton('Undo');

    await waitForServerWall({ 0: 'Pond', 1: 'Peak' });
  });

  it('reverts a take-down whose request fails', async () => {
    const { releaseCalls } = deferCalls(device, 'clearWallSlot');
    await pressButton('Spot 1: Pond');
    await pressButton('Take down');
    await findButton('Spot 1: empty');

    setServiceReachable('functions', false);
    releaseCalls();

    expect(await screen.findByText(/^Couldn't connect/)).toBeOnTheScreen();
    expect(await findButton('Spot 1: Pond')).toBeOnTheScreen();
  });

  it('displays a poster read-only after an offline restart', async () => {
    device.setOnline(false);
    await device.restartApp();
    await openWallSection('My Wall');
    await screen.findByText("You're offline");

    await pressButton('Spot 2: Peak');

    expect(await screen.findByRole('img', { name: 'Peak' })).toBeOnTheScreen();
    expect(await findButton('Take down')).toBeDisabled();
  });
});
