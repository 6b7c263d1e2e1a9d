import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { readDocument } from '../support/adminDatabase.mjs';
import { deferCalls } from '../support/callInterception';
import { findBalance, findButton, findHeading } from '../support/screenQueries';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { readHungTitles, setBalance, storeBuild } from '../support/testWall.mjs';
import { pressButton } from '../support/userActions';
import { openWallSection, storeTestPosters, TEST_IMAGE_URL } from '../support/wallScreen';

let user;

beforeAll(storeTestPosters);
beforeEach(async () => {
  user = await createTestUser();
});

const getTileLabel = (tileNumber) => `Place tile ${tileNumber} for 2 Blocks`;

async function pressTiles(...tileNumbers) {
  for (const tileNumber of tileNumbers) await pressButton(getTileLabel(tileNumber));
}

/** Opens a new build of a 2×2 poster at 2 Blocks a tile. */
async function openBuild({ blocksBalance }) {
  await setBalance(user, blocksBalance);
  await storeBuild(user, 'test-pond', 0);
  const device = await startSignedInApp(user);
  await openWallSection('Build');
  await findHeading('Pond');
  return device;
}

it('leads to the Market when no poster is selected', async () => {
  await startSignedInApp(user);
  await openWallSection('Build');
  await findHeading('No poster selected');

  await pressButton('Browse the Market');

  expect(await findButton('Select: Pond')).toBeOnTheScreen();
});

it('refuses a tile that costs 2 with a balance of 1', async () => {
  await openBuild({ blocksBalance: 1 });

  await pressTiles(1);

  expect(screen.getByText('Complete tasks to earn Blocks')).toBeOnTheScreen();
  expect(screen.getByText('0 of 4 tiles')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance: 1 Block')).toBeOnTheScreen();
  expect(await readDocument(`users/${user.userId}`)).toMatchObject({ blocksBalance: 1 });
});

it('hangs a finished 2×2 poster in slot 0 for 4 times its tile cost', async () => {
  await setBalance(user, 11);
  await startSignedInApp(user);
  await openWallSection('Market');
  await pressButton('Select: Pond');

  await pressTiles(1, 2, 3, 4);
  await pressButton('Hang on My Wall');

  expect(await findButton('Spot 1: Pond')).toBeOnTheScreen();
  expect(screen.getByLabelText('Balance: 3 Blocks')).toBeOnTheScreen();
  await waitFor(async () => expect(await readHungTitles(user)).toEqual({ 0: 'Pond' }));
});

it('reveals tiles before the server answers, up to the balance', async () => {
  deferCalls(await openBuild({ blocksBalance: 5 }), 'placeTile');

  await pressTiles(1, 2, 3);

  expect(screen.getByText('2 of 4 tiles')).toBeOnTheScreen();
  expect(screen.getByText('Complete tasks to earn Blocks')).toBeOnTheScreen();
});

it('sends fast taps one at a time, once for each tile', async () => {
  const { payloads, releaseCalls } = deferCalls(await openBuild({ blocksBalance: 9 }), 'placeTile');
  const tiles = [3, 3, 1, 4].map((tileNumber) => screen.getByLabelText(getTileLabel(tileNumber)));

  tiles.forEach((tile) => fireEvent.press(tile));
  const inFlightCount = payloads.length;
  releaseCalls();

  expect(await findBalance(3)).toBeOnTheScreen();
  expect(inFlightCount).toBe(1);
  expect(payloads.map(({ tileIndex }) => tileIndex)).toEqual([2, 0, 3]);
});

it('covers the tiles again when the server refuses them', async () => {
  const { releaseCalls } = deferCalls(await openBuild({ blocksBalance: 4 }), 'placeTile');
  await pressTiles(1, 2);
  await setBalance(user, 0);

  releaseCalls();

  expect(await screen.findByText('Not enough Blocks for that tile.')).toBeOnTheScreen();
  expect(screen.getByText('0 of 4 tiles')).toBeOnTheScreen();
});

it('renders one image for the whole grid', async () => {
  await openBuild({ blocksBalance: 4 });

  await pressTiles(1, 2);
  await findBalance(0);

  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source)).toEqual([
    TEST_IMAGE_URL,
  ]);
});

it('disables the tiles while offline', async () => {
  const device = await openBuild({ blocksBalance: 4 });

  device.setOnline(false);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(await findButton(getTileLabel(1))).toBeDisabled();
});

it('discards unanswered tiles at sign-out', async () => {
  const device = await openBuild({ blocksBalance: 4 });
  deferCalls(device, 'placeTile');
  await pressTiles(1, 2);

  await device.services.auth.signOut();
  await pressButton('Continue with Google');
  await openWallSection('Build');

  expect(await screen.findByText('0 of 4 tiles')).toBeOnTheScreen();
});
