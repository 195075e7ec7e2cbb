import { formatCountdown, formatTime } from '../../../src/core/time/formatting';

describe('formatTime', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['06:30', '6:30 AM'],
    ['12:05', '12:05 PM'],
    ['23:59', '11:59 PM'],
  ])('shows %s as %s on a 12-hour clock', (time, expected) => {
    expect(formatTime(time, false)).toBe(expected);
  });

  it('shows no day period on a 24-hour clock', () => {
    expect(formatTime('00:05', true)).toBe('00:05');
  });
});

describe('formatCountdown', () => {
  it.each([
    ['2027-01-14T22:42:01', '1 min'],
    ['2027-01-14T23:42', '1 h'],
    ['2027-01-15T06:30', '7 h 48 min'],
    ['2027-01-15T22:42', '1 d'],
    ['2027-01-18T06:30', '3 d 7 h'],
  ])('shows the time until %s as %s', (instant, expected) => {
    expect(
      formatCountdown(new Date(instant), new Date('2027-01-14T22:42')),
    ).toBe(expected);
  });

  it('counts elapsed time when DST starts overnight', () => {
    expect(
      formatCountdown(
        new Date('2027-03-28T08:30'),
        new Date('2027-03-27T23:00'),
      ),
    ).toBe('8 h 30 min');
  });
});
