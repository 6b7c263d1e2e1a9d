import { groupLedgerEntries } from './ledgerSections';

const createdAt = Date.parse('2027-01-12T10:00Z');
const tileEntry = { reason: 'tile_spent', refTitle: 'Koi Pond', delta: -2, createdAt };
const taskEntry = { reason: 'task_done', refTitle: 'Stretch', delta: 1, createdAt };

it('sums consecutive tiles of one poster', () => {
  const [{ items }] = groupLedgerEntries([tileEntry, tileEntry, tileEntry], 'UTC');

  expect(items).toMatchObject([{ delta: -6, entryCount: 3 }]);
});

it.each([
  ['tiles of different posters', [tileEntry, { ...tileEntry, refTitle: 'Pool Day' }]],
  ['tasks with the same title', [taskEntry, taskEntry]],
])('keeps %s separate', (description, entries) => {
  expect(groupLedgerEntries(entries, 'UTC')[0].items).toHaveLength(2);
});

it('starts a section at local midnight', () => {
  const laterEntry = { ...tileEntry, createdAt: Date.parse('2027-01-12T12:00Z') };

  const sections = groupLedgerEntries([laterEntry, tileEntry], 'Pacific/Auckland');

  expect(sections.map(({ date }) => date)).toEqual(['2027-01-13', '2027-01-12']);
});
