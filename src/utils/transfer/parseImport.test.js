import { ImportError } from './ImportError';
import { MAX_IMPORT_BYTES } from './importLimits';
import { parseImportFile, parsePastedLines } from './parseImport';

const referenceDate = '2027-01-13';

function parseTasks(text) {
  return parsePastedLines({ text, referenceDate }).lists[0].tasks;
}

describe('parsePastedLines', () => {
  it.each([
    'Milk',
    '- Milk',
    '* Milk',
    '•Milk',
    '12. Milk',
    '3) Milk',
    '- [ ] Milk',
    '☐ Milk',
    '\n---\n  Milk  \r\n',
  ])('reads %j as one open task', (text) => {
    expect(parseTasks(text)).toEqual([{ title: 'Milk' }]);
  });

  it.each(['- [x] Milk', '[X] Milk', '✅ Milk'])('reads %j as done', (text) => {
    expect(parseTasks(text)).toEqual([{ title: 'Milk', done: true }]);
  });

  it.each(['2 eggs', '1.5 kg flour', '-5 degrees wash', '#1 priority', 'Dentist 01/02/2027'])(
    'keeps "%s" whole',
    (title) => {
      expect(parseTasks(title)).toEqual([{ title }]);
    },
  );

  it('reads a line as quick add does', () => {
    expect(parseTasks('- Mock exam friday !')).toEqual([
      { title: 'Mock exam', dueDate: '2027-01-15', important: true },
    ]);
  });

  it('reads a line copied with no-break spaces', () => {
    expect(parseTasks('- [ ] Milk on friday'.replaceAll(' ', '\u00a0'))).toEqual([
      { title: 'Milk', dueDate: '2027-01-15' },
    ]);
  });

  it('makes an indented line a step', () => {
    expect(parseTasks('- Pack\n  - [x] Socks\n- Leave')).toEqual([
      { title: 'Pack', steps: { 'step-1': { title: 'Socks', sortIndex: 0, done: true } } },
      { title: 'Leave' },
    ]);
  });

  it('starts a list at a heading', () => {
    expect(parsePastedLines({ text: 'Milk\n## Work\nReport', referenceDate }).lists).toEqual([
      { name: 'Imported', tasks: [{ title: 'Milk' }] },
      { name: 'Work', tasks: [{ title: 'Report' }] },
    ]);
  });

  it('reports the part of a list name that is over the limit', () => {
    expect(
      parsePastedLines({ text: `# ${'n'.repeat(60)}tail\nMilk`, referenceDate }),
    ).toMatchObject({
      lists: [{ name: 'n'.repeat(60) }],
      warnings: [{ omittedText: 'tail' }],
    });
  });

  it('throws an ImportError for blank text', () => {
    expect(() => parseTasks(' \n ')).toThrow(ImportError);
  });
});

describe('parseImportFile', () => {
  it('names the list after a text file', () => {
    const { lists } = parseImportFile({ fileName: 'Groceries.txt', text: 'Milk', referenceDate });

    expect(lists).toEqual([{ name: 'Groceries', tasks: [{ title: 'Milk' }] }]);
  });

  it('accepts 10,000 tasks', () => {
    const text = `TYPE,CONTENT\n${'task,Milk\n'.repeat(10_000)}`;

    expect(parseImportFile({ fileName: 'a.csv', text, referenceDate }).lists[0].tasks).toHaveLength(
      10_000,
    );
  });

  it.each([
    ['large.txt', 'up to 10 MB', 'a'.repeat(MAX_IMPORT_BYTES + 1)],
    ['long.txt', 'up to 10,000 tasks', 'Milk\n'.repeat(10_001)],
    ['long.csv', 'up to 10,000 tasks', `TYPE,CONTENT\n${'task,Milk\n'.repeat(10_001)}`],
    ['lists.txt', 'up to 1,000 lists', '# Shop\nMilk\n'.repeat(1001)],
    ['steps.txt', '250,000 lines', `Pack\n${'  Sock\n'.repeat(250_000)}`],
    ['empty.csv', 'is empty', ''],
    ['header.csv', 'no tasks', 'TYPE,CONTENT\n'],
    ['latin1.txt', "isn't UTF-8", 'Caf\uFFFD'],
    ['utf16.txt', "isn't UTF-8", 'M\0i\0l\0k\0'],
    ['backup.zip', 'Unzip it', 'PK\x03\x04\0'],
    ['notes.rtf', 'rich text', '{\\rtf1 Milk}'],
  ])('refuses %s with a message containing "%s"', (fileName, message, text) => {
    expect(() => parseImportFile({ fileName, text, referenceDate })).toThrow(message);
  });
});
