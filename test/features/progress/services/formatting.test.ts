import {
  formatDuration,
  formatRelativeDate,
} from '../../../../src/features/progress/services/formatting';

it.each([
  [0, '0 s'],
  [59_999, '59 s'],
  [60_000, '1 min'],
  [90_000, '1 min 30 s'],
  [3_599_000, '59 min 59 s'],
  [3_600_000, '1 h'],
  [3_930_000, '1 h 5 min'],
])('formatDuration(%i) is "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  ['2027-01-14', '2027-01-14', 'Today'],
  ['2026-12-31', '2027-01-01', 'Yesterday'],
  ['2027-01-12', '2027-01-14', 'Tue, Jan 12'],
  ['2027-01-15', '2027-01-14', 'Fri, Jan 15'],
  ['2026-12-31', '2027-01-14', 'Dec 31, 2026'],
])('formatRelativeDate(%s) on %s is "%s"', (localDate, today, expectedText) => {
  expect(formatRelativeDate(localDate, today)).toBe(expectedText);
});
