import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { interceptSnapshots } from '../support/callInterception';
import { findButton, findHeading } from '../support/screenQueries';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { storeBuild } from '../support/testWall.mjs';
import { pressButton } from '../support/userActions';
import { openWallSection, storeTestPosters } from '../support/wallScreen';

let user;

beforeAll(storeTestPosters);
beforeEach(async () => {
  user = await createTestUser();
});

async function openMarket() {
  const device = await startSignedInApp(user);
  await openWallSection('Market');
  return device;
}

it('lists only the active posters, with their terms', async () => {
  await openMarket();

  expect(await screen.findByLabelText('Peak, 6 tiles, 1 Block per tile')).toBeOnTheScreen();
  expect(screen.queryByText('Old Harbour')).not.toBeOnTheScreen();
});

it('exchanges a build that has no tile placed', async () => {
  await storeBuild(user, 'test-pond', 0);
  await openMarket();

  await pressButton('Select: Peak');

  expect(await findHeading('Peak')).toBeOnTheScreen();
});

it('locks the other posters once a tile is placed', async () => {
  await storeBuild(user, 'test-pond', 1);

  await openMarket();

  expect(await screen.findByText('1 of 4 placed')).toBeOnTheScreen();
  expect(screen.getAllByText('One build at a time')[0]).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Select: Peak' })).not.toBeOnTheScreen();
});

it('starts a new build of a finished poster', async () => {
  await storeBuild(user, 'test-pond');
  await openMarket();
  await screen.findByText('Finished');

  await pressButton('Build again: Pond');

  expect(await screen.findByText('0 of 4 tiles')).toBeOnTheScreen();
});

it('displays a skeleton until the posters arrive', async () => {
  interceptSnapshots(await startSignedInApp(user), 'posters', () => {});

  await openWallSection('Market');

  expect(await screen.findByRole('progressbar', { name: 'Loading posters' })).toBeOnTheScreen();
});

it('displays the empty state for an empty catalogue', async () => {
  interceptSnapshots(await startSignedInApp(user), 'posters', (snapshot, { onChange }) =>
    onChange({ ...snapshot, changedDocuments: [] }),
  );

  await openWallSection('Market');

  expect(await findHeading('No posters yet')).toBeOnTheScreen();
});

it('recovers from a listener error', async () => {
  const interception = interceptSnapshots(
    await startSignedInApp(user),
    'posters',
    (_, { onError }) => onError(new Error('resource-exhausted')),
  );
  await openWallSection('Market');
  await findHeading("Couldn't load the posters");
  const retryButton = await findButton('Retry');
  interception.mockRestore();

  fireEvent.press(retryButton);

  expect(await findButton('Select: Pond')).toBeOnTheScreen();
});

it('disables Select while offline', async () => {
  const device = await openMarket();
  await findButton('Select: Pond');

  device.setOnline(false);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(await findButton('Select: Pond')).toBeDisabled();
});

it('does not download a cached poster again after a restart', async () => {
  const device = await openMarket();
  await findButton('Select: Pond');
  await device.restartApp();
  const snapshots = [];
  interceptSnapshots(device, 'posters', (snapshot) => snapshots.push(snapshot));

  await openWallSection('Market');
  await waitFor(() => expect(snapshots.at(-1)).toMatchObject({ isFromCache: false }));

  const downloadedPosters = snapshots.flatMap(({ changedDocuments }) => changedDocuments);
  expect(downloadedPosters.map(({ id }) => id)).not.toContain('test-pond');
  expect(await findButton('Select: Pond')).toBeOnTheScreen();
});
