import { getTaskChanges } from './taskForm';

const step = { title: 'Plot', done: false, sortIndex: 0 };
const initialValues = { title: 'Report', notes: '', steps: { plot: step } };
const getChanges = (values) => getTaskChanges(initialValues, { ...initialValues, ...values });

it('returns only the changed task fields', () => {
  expect(getChanges({ notes: 'Cite sources' })).toEqual({ notes: 'Cite sources' });
});

it('returns only the changed fields of a step', () => {
  expect(getChanges({ steps: { plot: { ...step, done: true } } })).toEqual({
    steps: { plot: { done: true } },
  });
});

it('returns null for a removed step', () => {
  expect(getChanges({ steps: {} })).toEqual({ steps: { plot: null } });
});

it('ignores a new step that was left blank', () => {
  expect(getChanges({ steps: { plot: step, blank: { ...step, title: ' ' } } })).toEqual({});
});
