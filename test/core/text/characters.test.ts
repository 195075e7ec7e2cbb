import {
  countCharacters,
  normalizeText,
  truncateText,
} from '../../../src/core/text/characters';

it.each(['👨‍👩‍👧‍👦', '🇯🇵', 'e\u0301', '起'])('counts %s as one character', text => {
  expect(countCharacters(text)).toBe(1);
});

it('truncates between characters', () => {
  expect(truncateText('a👨‍👩‍👧‍👦🇯🇵', 2)).toBe('a👨‍👩‍👧‍👦');
});

it.each([
  ['  Work  ', 'Work'],
  ['Run\r\nclub', 'Run club'],
  ['      Morning swim', 'Morning'],
])('normalizes %j to %j within 8 characters', (text, expected) => {
  expect(normalizeText(text, 8)).toBe(expected);
});
