import {
  parseCode,
  parseEmail,
} from '../../../../src/features/account/services/signInInput';

describe('parseEmail', () => {
  it.each([
    ['sleeper@example.com', 'sleeper@example.com'],
    [' Sleeper@EXAMPLE.com\n', 'sleeper@example.com'],
    ["o'clock+alarm@mail.example.com", "o'clock+alarm@mail.example.com"],
    ['Wecker@Früh.example', 'wecker@früh.example'],
  ])('reads %j as %j', (input, expected) => {
    expect(parseEmail(input)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    'sleeper',
    'sleeper@example',
    '@example.com',
    'a b@example.com',
    'a@b@example.com',
  ])('rejects %j', input => {
    expect(parseEmail(input)).toBeNull();
  });

  it.each([
    [254, true],
    [255, false],
  ])('for %i characters, accepts: %s', (length, expected) => {
    expect(parseEmail('@example.com'.padStart(length, 'a')) !== null).toBe(
      expected,
    );
  });
});

describe('parseCode', () => {
  it.each([
    ['a typed digit', '04', '0', '04'],
    ['a deleted digit', '04291', '042917', '04291'],
    ['spaces', ' 042 917\n', '', '042917'],
    ['a hyphen', '042-917', '', '042917'],
    ['full-width digits', '０４２９１７', '', '042917'],
    ['a sentence', 'Your code is 042917. It lasts 10 minutes.', '', '042917'],
    ['a paste after typed digits', '11042 917', '11', '042917'],
    ['a digit typed after a complete code', '1111110', '111111', '0'],
  ])('handles %s', (_name, text, previousCode, expected) => {
    expect(parseCode(text, previousCode)).toBe(expected);
  });
});
