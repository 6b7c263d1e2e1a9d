import { normalizeSearchText } from './normalizeSearchText';

describe('normalizeSearchText', () => {
  it.each([
    ['Mock EXAM', 'mock exam'],
    ['São Paulo', 'sao paulo'],
    ['Cafe\u0301', 'cafe'],
    ['İstanbul', 'istanbul'],
    ['Straße', 'strasse'],
    ['Łódź', 'lodz'],
    ['Mum’s', "mum's"],
    ['ΟΔΌΣ', 'οδοσ'],
    ['宿題 📚', '宿題 📚'],
  ])('folds %s to %s', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});
