import { getPickerSections } from './pickerSections';

const createTask = (title) => ({ id: title, title, notes: '', steps: {}, done: false });

function listSections(options) {
  const sections = getPickerSections({
    privateLists: [{ id: 'home', name: 'Home', isShared: false, matchId: null }],
    sharedLists: [
      { id: 'study', name: 'Study', isShared: true, matchId: 'withAna' },
      { id: 'coding', name: 'Coding', isShared: true, matchId: 'withJonas' },
    ],
    tasksByListId: {
      home: { open: ['Fix the tap', 'Buy milk'].map(createTask), done: [createTask('Vacuum')] },
      coding: { open: [createTask('Fix the form')], done: [] },
    },
    query: '',
    ...options,
  });
  return sections.map(({ title, items }) => [title, ...items.map((task) => task.title)]);
}

it("offers only the match's shared list before the private lists", () => {
  expect(listSections({ matchId: 'withJonas' })).toEqual([
    ['Shared list', 'Fix the form'],
    ['Home', 'Fix the tap', 'Buy milk'],
  ]);
});

it('offers every list for a solo session', () => {
  expect(listSections({}).map(([title]) => title)).toEqual(['Home', 'Study', 'Coding']);
});

it('filters each list by the query', () => {
  expect(listSections({ matchId: 'withJonas', query: ' FIX ' })).toEqual([
    ['Shared list', 'Fix the form'],
    ['Home', 'Fix the tap'],
  ]);
});
