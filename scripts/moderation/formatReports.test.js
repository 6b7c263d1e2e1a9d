import { formatReports } from './formatReports.mjs';

function createReport({
  reason = 'Spam',
  reportedDisplayName = 'Jonas',
  text = 'Buy now 📚',
} = {}) {
  const createdAt = Date.parse('2027-01-12T12:00:00Z');
  return {
    id: 'report-1',
    reporterId: 'user-1',
    reportedId: 'user-2',
    reportedDisplayName,
    reason,
    messages: [
      { userId: 'user-2', type: 'text', text, createdAt },
      { userId: 'user-1', type: 'taskCompleted', text: 'Thesis', createdAt },
    ],
    createdAt,
  };
}

it('prints a report with its evidence', () => {
  expect(formatReports([createReport()]).split('\n')).toEqual([
    'Report report-1',
    '  Created:  2027-01-12T12:00:00.000Z',
    '  Reporter: user-1',
    '  Reported: user-2 "Jonas"',
    '  Reason:   "Spam"',
    '  Messages: 2',
    '    2027-01-12T12:00:00.000Z reported text "Buy now 📚"',
    '    2027-01-12T12:00:00.000Z reporter taskCompleted "Thesis"',
  ]);
});

it('states that no report is open', () => {
  expect(formatReports([])).toBe('No open reports');
});

it('marks a user who was deleted before the report', () => {
  expect(formatReports([createReport({ reportedDisplayName: null })])).toContain(
    'user-2 (deleted)',
  );
});

it.each(['reason', 'reportedDisplayName', 'text'])('escapes control characters in %s', (field) => {
  const report = createReport({ [field]: '\u001b[2J\u009b\u007f\u202e\u2028\r\n"' });

  expect(formatReports([report])).toContain('"\\u001b[2J\\u009b\\u007f\\u202e\\u2028\\r\\n\\""');
});
