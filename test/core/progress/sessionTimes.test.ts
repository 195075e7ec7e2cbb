import {
  getSessionTime,
  getWakeDurationMs,
} from '../../../src/core/progress/sessionTimes';
import { buildSession } from '../../support/builders';
import {
  buildAbandonedSession,
  buildTimedSession,
} from '../../support/history';

afterEach(() => jest.restoreAllMocks());

describe('getWakeDurationMs', () => {
  it('measures elapsed time across the start of daylight saving', () => {
    const session = buildSession({
      firedAt: '2027-03-28T01:50',
      completedAt: new Date('2027-03-28T03:10').toISOString(),
    });

    expect(getWakeDurationMs(session)).toBe(20 * 60_000);
  });

  it('is null for an abandoned session', () => {
    expect(
      getWakeDurationMs(buildAbandonedSession('2027-01-14T06:30')),
    ).toBeNull();
  });

  it('is 0 if the clock was moved back during the session', () => {
    expect(getWakeDurationMs(buildTimedSession('2027-01-14T06:30', -600))).toBe(
      0,
    );
  });
});

describe('getSessionTime', () => {
  it('keeps the wake time after travel', () => {
    const session = buildTimedSession('2027-01-14T06:30', 90);

    setTimeZone('America/Los_Angeles');

    expect(getSessionTime(session)).toBe('06:31');
  });

  it('is the alarm time for an abandoned session', () => {
    expect(getSessionTime(buildAbandonedSession('2027-01-14T06:30'))).toBe(
      '06:30',
    );
  });

  it.each([
    ['+00:00', '12:00'],
    ['+05:45', '17:45'],
    ['-03:30', '08:30'],
    ['+14:00', '02:00'],
    ['-11:00', '01:00'],
  ])(
    'applies the offset %s when Intl rejects it, as on Hermes',
    (utcOffset, expectedTime) => {
      const session = buildSession({
        completedAt: '2027-01-14T12:00:00.000Z',
        utcOffset,
      });
      jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => {
        throw new RangeError('Invalid time zone');
      });

      expect(getSessionTime(session)).toBe(expectedTime);
    },
  );
});
