import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { parseImportFile } from './parseImport';

const CLEAN_CSV = readFileSync(require.resolve('./fixtures/todoist.csv'), 'utf8');

function parseCsv(text) {
  return parseImportFile({
    fileName: 'School [2203306141].csv',
    text,
    referenceDate: '2027-01-13',
  });
}

/** Parses one task row with the given cells. */
function parseRow(cells) {
  const { lists, warnings } = parseCsv(
    Papa.unparse([{ TYPE: 'task', CONTENT: 'Essay', ...cells }]),
  );
  return { task: lists[0].tasks[0], warnings };
}

function replaceDelimiter(delimiter) {
  return Papa.unparse(Papa.parse(CLEAN_CSV).data, { delimiter });
}

describe('Todoist files', () => {
  it('reads a project', () => {
    const tasks = [
      {
        title: 'Mock exam @maths',
        notes: 'Room 4, by the café\nBring a pencil\nAsk about extra time',
        important: true,
        dueDate: '2027-01-15',
        estimateMin: 90,
        steps: { 'step-1': { title: 'Revise algebra', sortIndex: 0 } },
      },
      { title: 'Hand in essay', dueDate: '2027-01-20', estimateMin: 45 },
      {
        title: 'Water plants',
        notes: 'Section: Home',
        dueDate: '2027-01-18',
        reminderTime: '09:00',
        repeatRule: 'weekly',
      },
      { title: 'Tax return', notes: 'Section: Home', dueDate: '2027-01-31' },
    ];

    expect(parseCsv(CLEAN_CSV)).toStrictEqual({ lists: [{ name: 'School', tasks }], warnings: [] });
  });

  it.each([
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['semicolons', replaceDelimiter(';')],
    ['tabs', replaceDelimiter('\t')],
    ['a lowercase header', CLEAN_CSV.replace(/.*/, (header) => header.toLowerCase())],
    ['uppercase types', CLEAN_CSV.replaceAll('\ntask', '\nTASK')],
    ['empty rows', CLEAN_CSV.replaceAll('\ntask', '\n\n,,,\ntask')],
    ['a title above the header', `My "school" content; 2027\n\n${CLEAN_CSV}`],
    ['reversed columns', Papa.unparse(Papa.parse(CLEAN_CSV).data.map((row) => row.reverse()))],
  ])('gives the same result with %s', (description, text) => {
    expect(parseCsv(text)).toEqual(parseCsv(CLEAN_CSV));
  });

  it('names the line of an unclosed quotation mark', () => {
    expect(() => parseCsv('TYPE,CONTENT\ntask,One\ntask,"Two\ntask,Three')).toThrow('Line 3 has');
  });

  it('refuses a CSV file without the Todoist columns', () => {
    expect(() => parseCsv('name,email\nSam,sam@example.com')).toThrow('TYPE and CONTENT');
  });

  it.each([
    ['note,Project comment', '“Project comment” is left out: this note has no task above it.'],
    ['task,,1', '“task, 1” is left out: its CONTENT is empty.'],
    ['section,Later\nsection,Now', '“Later” is left out: this section has no tasks.'],
    ['task,Shop,2', "Only priority 1 becomes important. Priorities 2 and 3 aren't kept."],
  ])('warns about %j', (rows, message) => {
    expect(parseCsv(`TYPE,CONTENT,PRIORITY\n${rows}\ntask,Essay`).warnings).toMatchObject([
      { message },
    ]);
  });
});

describe('Todoist dates', () => {
  it.each([
    ['tomorrow', { dueDate: '2027-01-14' }],
    ['monday', { dueDate: '2027-01-18' }],
    ['Jan 5', { dueDate: '2027-01-05' }],
    ['15 Sep 2027 10:00', { dueDate: '2027-09-15', reminderTime: '10:00' }],
    ['2027-02-01T18:30:00', { dueDate: '2027-02-01', reminderTime: '18:30' }],
    ['24/11/2027', { dueDate: '2027-11-24' }],
    ['11/24/2027', { dueDate: '2027-11-24' }],
    ['every! day', { dueDate: '2027-01-13', repeatRule: 'daily' }],
    ['every 1st', { dueDate: '2027-02-01', repeatRule: 'monthly' }],
    ['every 3 May', { dueDate: '2027-05-03', repeatRule: 'yearly' }],
  ])('reads "%s"', (DATE, fields) => {
    expect(parseRow({ DATE })).toEqual({ task: { title: 'Essay', ...fields }, warnings: [] });
  });

  it.each([
    ['01/02/2027', 'en', 'could be day or month first'],
    ['every 3 weeks', 'en', "is a repeat that this app doesn't have"],
    ['every mon, fri', 'en', "is a repeat that this app doesn't have"],
    ['someday', 'en', "can't be read"],
    ['Feb 30 2027', 'en', "can't be read"],
    ['in 9999999 days', 'en', "can't be read"],
    ['mar 15', 'es', "can't be read"],
  ])('moves "%s" (%s) to the notes', (DATE, DATE_LANG, problem) => {
    expect(parseRow({ DATE, DATE_LANG })).toEqual({
      task: { title: 'Essay', notes: `Date: ${DATE}` },
      warnings: [
        {
          taskTitle: 'Essay',
          message: `“Essay”: “Date: ${DATE}” ${problem}, so it goes in the notes.`,
        },
      ],
    });
  });

  it('keeps a date from the end of last year overdue', () => {
    expect(parseRow({ DATE: 'Dec 28' })).toMatchObject({
      task: { dueDate: '2026-12-28' },
      warnings: [{ message: expect.stringContaining('is taken as 2026') }],
    });
  });
});

describe('values that do not fit a task', () => {
  it.each([
    [{ DATE: 'Jan 15', DEADLINE: 'Jan 20' }, 'Deadline: Jan 20'],
    [{ DURATION: '2', DURATION_UNIT: 'day' }, 'Duration: 2 day'],
    [{ DURATION: '601', DURATION_UNIT: 'minute' }, 'Duration: 601 minute'],
    [{ TYPE: 'event' }, 'Type: event'],
    [{ PRIORITY: 'high' }, 'Priority: high'],
    [{ RESPONSIBLE: 'Ada (7)' }, 'Responsible: Ada (7)'],
    [{ CONTENT: `${'a'.repeat(119)}📚 the rest` }, '…the rest'],
  ])('moves %j to the notes with a warning', (cells, notes) => {
    expect(parseRow(cells)).toMatchObject({
      task: { notes },
      warnings: [{ message: expect.stringContaining('goes in the notes') }],
    });
  });

  it('reports the part of the notes that is over the limit', () => {
    expect(parseRow({ DESCRIPTION: `${'n'.repeat(1000)}tail` })).toMatchObject({
      task: { notes: 'n'.repeat(1000) },
      warnings: [{ omittedText: 'tail' }],
    });
  });

  it('moves the 21st step to the notes', () => {
    const text = `TYPE,CONTENT,INDENT\ntask,Pack,1\n${'task,Sock,2\n'.repeat(20)}task,Hat,3`;

    expect(parseCsv(text).lists[0].tasks[0].notes).toBe('• Hat');
  });

  it('moves the details of a step to the notes', () => {
    const text = 'TYPE,CONTENT,INDENT,DATE\ntask,Trip,1,\ntask,Visa,2,Jan 20';

    expect(parseCsv(text).lists[0].tasks[0].notes).toBe('Visa (Date: Jan 20)');
  });
});
