import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fileService } from '../../src/services/files';
import { readDocument } from '../support/adminDatabase.mjs';
import { findButton } from '../support/screenQueries';
import { readMemberDocuments, waitForServerTasks } from '../support/serverQueries';
import { startSignedInApp } from '../support/testDevice';
import { createTestUser } from '../support/testUsers.mjs';
import { enterText, openTab, pressButton } from '../support/userActions';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TODOIST_CSV = readFileSync(
  require.resolve('../../src/utils/transfer/fixtures/todoist.csv'),
  'utf8',
);
let user;
let device;

async function openImportInNewAccount() {
  user = await createTestUser();
  device = await startSignedInApp(user);
  device.services.files = fileService;
  await pressButton('Import tasks');
}

beforeEach(() => {
  shareAsync.mockReset();
  return openImportInNewAccount();
});

async function chooseFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: file.uri }] });
  await pressButton('Choose a file');
}

async function pasteLines(text) {
  await pressButton('Paste lines');
  await enterText('One task per line', text);
  await pressButton('Preview');
}

describe('import', () => {
  it('saves a Todoist project in order', async () => {
    await chooseFile('School.csv', TODOIST_CSV);

    await pressButton('Import');

    await screen.findByText('Import complete');
    expect(await readMemberDocuments('tasks', user)).toMatchObject([
      { important: true, estimateMin: 90, steps: { 'step-1': { title: 'Revise algebra' } } },
      { title: 'Hand in essay', dueDate: '2027-01-20' },
      { title: 'Water plants', repeatRule: 'weekly', reminderTime: '09:00' },
      { title: 'Tax return' },
    ]);
  });

  it('saves nothing when the preview is cancelled', async () => {
    await chooseFile('School.csv', TODOIST_CSV);
    await screen.findByText('4 tasks in 1 list. Nothing is saved yet.');

    await pressButton('Cancel');
    await pressButton('Back');

    expect(await screen.findByText('No lists yet — create your first')).toBeOnTheScreen();
  });

  it('lists in the preview what does not fit', async () => {
    await chooseFile('School.csv', `TYPE,CONTENT,DESCRIPTION\ntask,Essay,${'n'.repeat(1000)}tail`);

    expect(await screen.findByText('Left out: “tail”')).toBeOnTheScreen();
  });

  it('keeps pasted text when the preview is cancelled', async () => {
    await pasteLines('Milk\nEggs');

    await pressButton('Cancel');

    expect(await screen.findByLabelText('One task per line')).toHaveDisplayValue('Milk\nEggs');
  });

  it('credits no Blocks for a pasted task that is already done', async () => {
    await pasteLines('- [x] Milk');

    await pressButton('Import');

    await waitForServerTasks(user, [{ title: 'Milk', done: true }]);
    expect(await readDocument(`users/${user.userId}`)).toMatchObject({ blocksBalance: 0 });
  });

  it('reports progress until an import made offline has synced', async () => {
    device.setOnline(false);
    await pasteLines('# Shop\nMilk\nEggs\n# Work\nReport');

    await pressButton('Import');
    await screen.findByText(/^0 of 3 tasks synced/);
    device.setOnline(true);

    expect(await screen.findByText('3 tasks in 2 lists')).toBeOnTheScreen();
  });

  it.each([
    ['10 MB', 'é'.repeat(5 * 1024 * 1024 + 1)],
    ['10,000 tasks', 'Milk\n'.repeat(10_001)],
  ])('refuses a file over %s', async (limit, text) => {
    await chooseFile('Large.txt', text);

    expect(await screen.findByRole('alert')).toHaveTextContent(
      `You can import up to ${limit} at a time. Split this into smaller parts.`,
    );
  });

  it('joins the parts of a list that spans two export files', async () => {
    const splitId = '00000000-0000-4000-8000-000000000001';
    for (const title of ['Essay', 'Mock exam']) {
      const lists = [{ name: 'School', splitId, tasks: [{ title }] }];
      await chooseFile(
        'part.json',
        JSON.stringify({ format: 'focus-buddy-do', version: 1, lists }),
      );
      await pressButton('Import');
      await waitFor(() => expect(screen.queryAllByText('Ready to import').length).toBe(0));
    }

    await pressButton('Go to my lists');

    expect(await findButton(/^School, 2 open/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('gives a new account the same lists with the same tasks', async () => {
    const examFields = {
      title: 'Mock exam friday 📚',
      notes: 'Room "4"\nBring a pencil',
      dueDate: '2041-02-28',
      reminderTime: '08:30',
      important: true,
      estimateMin: 90,
      repeatRule: 'monthly',
      repeatAnchorDate: '2041-01-31',
      steps: { 'step-1': { title: 'Algebra', done: true, sortIndex: 0 } },
    };
    const { id: listId } = await user.createList('School');
    await user.createList('Someday');
    await user.createTask({ listId, title: 'Essay', done: true });
    await user.createTask({ listId, ...examFields });
    await pressButton('Back');
    await findButton(/^School, 1 open/);
    await openTab('Profile');
    await pressButton('Import and export');

    await pressButton('Export all lists');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const exportedFile = new File(shareAsync.mock.lastCall[0]);
    await device.closeApp();
    await openImportInNewAccount();
    await chooseFile(exportedFile.name, await exportedFile.text());
    await pressButton('Import');

    await screen.findByText('Import complete');
    const lists = await readMemberDocuments('lists', user);
    expect(lists).toMatchObject([{ name: 'School' }, { name: 'Someday' }]);
    await waitForServerTasks(user, [
      { listId: lists[0].id, title: 'Essay', done: true },
      { listId: lists[0].id, ...examFields },
    ]);
  });

  it('says when the file cannot be shared', async () => {
    await user.createList('School');
    shareAsync.mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export all lists');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Couldn't share the file/);
  });
});
