import { createQueueEntry, findArrivalOrderPartner } from './matching.js';

const NOW_MS = Date.parse('2027-01-12T12:00:00Z');

/** Returns the index of the partner of each entry, for one entry in each of `timezones`. */
function getPartnerIndexes(timezones) {
  const entries = timezones.map((timezone, index) =>
    createQueueEntry({
      user: { id: `user-${index}`, timezone },
      topic: 'work',
      enqueuedAt: NOW_MS,
    }),
  );
  return entries.map((entry) => entries.indexOf(findArrivalOrderPartner(entries, entry, NOW_MS)));
}

describe('findArrivalOrderPartner', () => {
  it('pairs consecutive arrivals, leaving an odd one unpaired', () => {
    expect(getPartnerIndexes(Array(5).fill('UTC'))).toEqual([1, 0, 3, 2, -1]);
  });

  it('gives an arrival the oldest of two waiting candidates', () => {
    expect(getPartnerIndexes(['America/New_York', 'Asia/Karachi', 'UTC'])).toEqual([2, -1, 0]);
  });
});
