import { summarizeProgress } from '../../../src/core/progress/summarizeProgress';
import { buildSession } from '../../support/builders';
import {
  buildAbandonedSession,
  buildDailySessions,
  buildTimedSession,
} from '../../support/history';

/** A Thursday. */
const TODAY = '2027-01-14';
const MONDAY = 1;

describe('the week', () => {
  it.each([
    [0, '2027-01-10', '2027-01-16'],
    [1, '2027-01-11', '2027-01-17'],
    [6, '2027-01-09', '2027-01-15'],
  ])(
    'with firstDayOfWeek %i runs from %s to %s',
    (firstDayOfWeek, firstDate, lastDate) => {
      const { days } = summarizeProgress([], TODAY, firstDayOfWeek).week;

      expect([days.at(0)?.localDate, days.at(-1)?.localDate]).toEqual([
        firstDate,
        lastDate,
      ]);
    },
  );

  it('has a status for each day', () => {
    const sessions = [
      buildAbandonedSession('2027-01-11T06:30'),
      ...buildDailySessions('2027-01-13', TODAY),
    ];

    const { days } = summarizeProgress(sessions, TODAY, MONDAY).week;

    expect(days.map(({ status }) => status)).toEqual([
      'missed',
      'neutral',
      'woke',
      'woke',
      'neutral',
      'neutral',
      'neutral',
    ]);
  });

  it('flags only today', () => {
    const { days } = summarizeProgress([], TODAY, MONDAY).week;

    expect(days.filter(({ isToday }) => isToday)).toMatchObject([
      { localDate: TODAY },
    ]);
  });

  it('has no missed weekend with a weekday-only alarm', () => {
    const sessions = buildDailySessions('2027-01-11', '2027-01-15');

    const { week } = summarizeProgress(sessions, '2027-01-17', MONDAY);

    expect(week).toMatchObject({ wokeCount: 5, missedCount: 0 });
  });

  it('spans the end of a year', () => {
    const sessions = buildDailySessions('2026-12-20', '2027-01-01');

    expect(
      summarizeProgress(sessions, '2027-01-01', MONDAY).week.wokeCount,
    ).toBe(5);
  });

  it('has seven days where daylight saving skips midnight', () => {
    setTimeZone('America/Santiago');
    const sessions = buildDailySessions('2027-09-01', '2027-09-11');

    expect(summarizeProgress(sessions, '2027-09-11', 0).week.wokeCount).toBe(7);
  });
});

describe('the month', () => {
  it.each([
    ['2027-01-31', 31],
    ['2027-02-01', 28],
    ['2028-02-29', 29],
    ['2027-04-15', 30],
  ])('of %s has %i days', (today, expectedDayCount) => {
    expect(summarizeProgress([], today, MONDAY).month.days).toHaveLength(
      expectedDayCount,
    );
  });

  it('sums the jumps from its first day to its last, in its own year', () => {
    const sessions = buildDailySessions('2026-01-01', '2027-02-01');

    expect(
      summarizeProgress(sessions, '2027-01-31', MONDAY).month.jumpCount,
    ).toBe(310);
  });

  it('sums two alarms of a day, an abandoned one included', () => {
    const sessions = [
      buildSession({ firedAt: '2027-01-01T06:30', jumpsCounted: 10 }),
      buildAbandonedSession('2027-01-01T14:00', { jumpsCounted: 4 }),
    ];

    expect(
      summarizeProgress(sessions, TODAY, MONDAY).month.days[0].jumpCount,
    ).toBe(14);
  });

  it('excludes a session that fired before its first midnight and completed after it', () => {
    const session = buildTimedSession('2026-12-31T23:59', 120);

    expect(
      summarizeProgress([session], '2027-01-01', MONDAY).month.jumpCount,
    ).toBe(0);
  });

  it('keeps a session on its date after travel', () => {
    setTimeZone('Asia/Tokyo');
    const session = buildSession({ firedAt: '2027-01-01T06:30' });

    setTimeZone('America/Los_Angeles');

    expect(
      summarizeProgress([session], TODAY, MONDAY).month.days[0].jumpCount,
    ).toBe(10);
  });
});

describe('the recent sessions', () => {
  it('are the last seven, newest first', () => {
    const sessions = buildDailySessions('2026-12-01', TODAY);

    const { recentSessions } = summarizeProgress(sessions, TODAY, MONDAY);

    expect(recentSessions).toEqual(
      buildDailySessions('2027-01-08', TODAY).reverse(),
    );
  });

  it('are ordered by time within a day', () => {
    const afternoon = buildSession({ firedAt: '2027-01-14T14:00' });
    const morning = buildSession({ firedAt: '2027-01-14T06:30' });

    const { recentSessions } = summarizeProgress(
      [afternoon, morning],
      TODAY,
      MONDAY,
    );

    expect(recentSessions).toEqual([afternoon, morning]);
  });
});
