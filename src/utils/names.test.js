import { formatFirstName } from './names';

describe('formatFirstName', () => {
  it('returns the first word', () => {
    expect(formatFirstName('Jonas Richter')).toBe('Jonas');
  });

  it('keeps a word of 16 code points', () => {
    expect(formatFirstName('Anna-Katharina🦊🦊')).toBe('Anna-Katharina🦊🦊');
  });

  it('truncates a longer word with an ellipsis', () => {
    expect(formatFirstName('Wolfeschlegelsteinhausenberger')).toBe('Wolfeschlegelst…');
  });

  it('encloses a right-to-left word in left-to-right marks', () => {
    expect(formatFirstName('ليلى عبد الرحمن')).toBe('\u200Eليلى\u200E');
  });
});
