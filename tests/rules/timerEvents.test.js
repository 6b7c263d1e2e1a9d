import { setUpRulesEnvironment, TIMER_EVENT } from './rulesEnvironment';

const { isAllowed, listAllowedRoles } = setUpRulesEnvironment();

function isEventAllowed(event) {
  return isAllowed('owner', (db) => db.doc('matches/active/timer/owner').set(event));
}

it.each([
  ['matches/active/timer/partner', ['partner']],
  ['matches/active/timer/stranger', []],
  ['matches/pending/timer/owner', []],
  ['matches/ended/timer/formerPartner', []],
  ['matches/missing/timer/owner', []],
])('allows a write to %s by %j', async (path, expectedRoles) => {
  expect(await listAllowedRoles((db) => db.doc(path).set(TIMER_EVENT))).toEqual(expectedRoles);
});

it.each([
  ['the paused state', { state: 'paused' }],
  ['the stopped state', { state: 'stopped' }],
  ['an elapsedSec of 0', { elapsedSec: 0 }],
  ['an elapsedSec of 12 hours', { elapsedSec: 43_200 }],
  ['a taskTitle of 120 emoji', { taskTitle: '📚'.repeat(120) }],
])('allows an event with %s', async (_, fields) => {
  expect(await isEventAllowed({ ...TIMER_EVENT, ...fields })).toBe(true);
});

it.each([
  ['an unknown key', { notes: 'private' }],
  ['another type', { type: 'text' }],
  ['an array as taskTitle', { taskTitle: ['Read'] }],
  ['a taskTitle of 241 code units', { taskTitle: 'a'.repeat(241) }],
  ['an unknown state', { state: 'idle' }],
  ['a fractional elapsedSec', { elapsedSec: 1.5 }],
  ['a negative elapsedSec', { elapsedSec: -1 }],
  ['an elapsedSec above 12 hours', { elapsedSec: 43_201 }],
  ['a past device time as at', { at: new Date('2020-01-01') }],
  ['a future device time as at', { at: new Date('2100-01-01') }],
])('denies an event with %s', async (_, fields) => {
  expect(await isEventAllowed({ ...TIMER_EVENT, ...fields })).toBe(false);
});

it.each(Object.keys(TIMER_EVENT))('denies an event without %s', async (key) => {
  const { [key]: omittedValue, ...event } = TIMER_EVENT;

  expect(await isEventAllowed(event)).toBe(false);
});
