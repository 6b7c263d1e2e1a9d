import { parseQuickAdd } from './parseQuickAdd';

const WEDNESDAY = '2027-01-13';
const SATURDAY = '2027-01-16';
const EMPTY_FIELDS = {
  dueDate: null,
  reminderTime: null,
  estimateMin: null,
  important: false,
  repeatRule: null,
};

describe('parseQuickAdd', () => {
  it('returns a part for each recognized phrase', () => {
    expect(parseQuickAdd('Mock exam friday 90m !', WEDNESDAY)).toEqual({
      title: 'Mock exam',
      dueDate: '2027-01-15',
      reminderTime: null,
      estimateMin: 90,
      important: true,
      repeatRule: null,
      parts: [
        { kind: 'dueDate', text: 'friday' },
        { kind: 'estimateMin', text: '90m' },
        { kind: 'important', text: '!' },
      ],
    });
  });

  it.each([
    ['Email May tomorrow', 'Email May', '2027-01-14'],
    ['Tomorrow call mum', 'call mum', '2027-01-14'],
    ['Call mum tomorrow about the trip', 'Call mum about the trip', '2027-01-14'],
    ['Hand in tomorrow', 'Hand in', '2027-01-14'],
    ['Study SAT tomorrow', 'Study SAT', '2027-01-14'],
    ['Bins tonight', 'Bins', '2027-01-13'],
    ['Call Sam Friday', 'Call Sam', '2027-01-15'],
    ['Write business plan friday', 'Write business plan', '2027-01-15'],
    ['Essay - friday', 'Essay', '2027-01-15'],
    ['Dinner friday at 7', 'Dinner at 7', '2027-01-15'],
    ['Read ch. 3 wed', 'Read ch. 3', '2027-01-13'],
    ['Laundry tuesday', 'Laundry', '2027-01-19'],
    ['Report next friday', 'Report', '2027-01-22'],
    ['Renew passport in 2 weeks', 'Renew passport', '2027-01-27'],
    ['Essay due jan 20', 'Essay', '2027-01-20'],
    ['Taxes by 15th of April', 'Taxes', '2027-04-15'],
    ['Birthday jan 5', 'Birthday', '2028-01-05'],
    ['Pay rent on the 1st', 'Pay rent', '2027-02-01'],
    ['Renew 2027-03-01', 'Renew', '2027-03-01'],
  ])('reads the date of "%s"', (text, title, dueDate) => {
    expect(parseQuickAdd(text, WEDNESDAY)).toMatchObject({ ...EMPTY_FIELDS, title, dueDate });
  });

  it.each([
    ['Call mum 5pm', 'Call mum', '2027-01-13', '17:00'],
    ['call mum tomorrow at 5pm', 'call mum', '2027-01-14', '17:00'],
    ['Call mum at 5pm tomorrow about Rome', 'Call mum about Rome', '2027-01-14', '17:00'],
    ['Lunch friday at 1pm with Sam', 'Lunch with Sam', '2027-01-15', '13:00'],
    ['gym sat 9am', 'gym', '2027-01-16', '09:00'],
    ['Dentist tomorrow 14:30', 'Dentist', '2027-01-14', '14:30'],
    ['Leave 5.30pm', 'Leave', '2027-01-13', '17:30'],
    ['Lunch at noon', 'Lunch', '2027-01-13', '12:00'],
    ['Backup mar 14 2:30am', 'Backup', '2027-03-14', '02:30'],
  ])('reads the reminder of "%s"', (text, title, dueDate, reminderTime) => {
    expect(parseQuickAdd(text, WEDNESDAY)).toMatchObject({ title, dueDate, reminderTime });
  });

  it.each([
    ['every day', 'daily', '2027-01-16'],
    ['daily', 'daily', '2027-01-16'],
    ['every weekday', 'weekdays', '2027-01-18'],
    ['every monday', 'weekly', '2027-01-18'],
    ['every month', 'monthly', '2027-01-16'],
    ['every month on the 1st', 'monthly', '2027-02-01'],
    ['every year starting 3 march', 'yearly', '2027-03-03'],
  ])('reads the repeat "%s" with its first due date', (phrase, repeatRule, dueDate) => {
    const result = parseQuickAdd(`pay rent ${phrase}`, SATURDAY);

    expect(result).toMatchObject({ title: 'pay rent', repeatRule, dueDate });
  });

  it.each([
    ['Essay 1h30', 'Essay', 90],
    ['Essay 1.5h', 'Essay', 90],
    ['Essay 1 hour 30 minutes', 'Essay', 90],
    ['Study for 2 hours', 'Study', 120],
    ['Run 400m 30 min', 'Run 400m', 30],
  ])('reads the estimate of "%s"', (text, title, estimateMin) => {
    expect(parseQuickAdd(text, WEDNESDAY)).toMatchObject({ ...EMPTY_FIELDS, title, estimateMin });
  });

  it.each([
    'Read ch. 3',
    'Read 3rd chapter',
    'Do 1/2 of worksheet',
    'SAT practice',
    'Email May',
    'Check monitor',
    'Buy 2m cable',
    'Run 400m',
    'Swim 50m',
    'Fast 16h',
    'Call back in 10 min',
    'Boil eggs 2-3 min',
    'Watch 60 Minutes',
    'Sun cream',
    'Get some sun',
    'Work on SAT',
    "Prepare Friday's demo",
    'Watch Black Friday deals',
    'Shop Black Friday',
    'Read USA Today',
    'Watch Tomorrow Never Dies',
    'Watch The Day After Tomorrow',
    'Essay on Friday prayers',
    'Essay on 4 July 1776',
    'Move meeting to friday',
    'Pack lunch for tomorrow',
    'Plan next week',
    'Budget March 2027',
    'Party feb 30',
    'Trip jan 15 - jan 20',
    'Gym mon, wed, fri',
    'Gym every monday and thursday',
    'Gym every day except sunday',
    'Water plants every other day',
    'Write weekly report',
    'Make every day count',
    'Read Psalm 23:10',
    'Dinner at 7:30',
    'Meeting 3pm to 5pm',
    'Webinar 5pm EST',
    'Monday meeting 9am',
    'Dentist 3/4 5pm',
    'Wow!',
  ])('leaves "%s" whole', (text) => {
    expect(parseQuickAdd(text, WEDNESDAY)).toEqual({ ...EMPTY_FIELDS, title: text, parts: [] });
  });

  it.each(['tomorrow', 'friday 5pm', '1h30', '!'])(
    'keeps "%s" as the title when nothing else is typed',
    (text) => {
      expect(parseQuickAdd(text, WEDNESDAY)).toMatchObject({ title: text, parts: [] });
    },
  );

  it('keeps the words of an ignored kind in the title', () => {
    expect(parseQuickAdd('Mock exam friday 90m !', WEDNESDAY, ['estimateMin'])).toMatchObject({
      title: 'Mock exam 90m',
      dueDate: '2027-01-15',
      estimateMin: null,
      parts: [{ kind: 'dueDate' }, { kind: 'important' }],
    });
  });

  it('drops the due date that an ignored repeat implied', () => {
    const result = parseQuickAdd('Bins every monday', WEDNESDAY, ['repeatRule']);

    expect(result).toMatchObject({ title: 'Bins every monday', dueDate: null });
  });

  it('does not parse text that is too long to be a title', () => {
    expect(parseQuickAdd(`${'word '.repeat(100_000)}tomorrow`, WEDNESDAY).parts).toEqual([]);
  });
});
