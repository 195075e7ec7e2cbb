import { groupSessionsByDate } from '../../../src/core/progress/days';
import { countStreaks } from '../../../src/core/progress/streaks';
import type { Session } from '../../../src/models/Session';
import { buildSession } from '../../support/builders';
import {
  buildAbandonedSession,
  buildDailySessions,
  buildRingingSession,
  buildTimedSession,
} from '../../support/history';

/** A Thursday. */
const TODAY = '2027-01-14';
const MONDAY_TO_WEDNESDAY = buildDailySessions('2027-01-11', '2027-01-13');
const MONDAY_TO_TODAY = buildDailySessions('2027-01-11', TODAY);
const PREVIOUS_WEEKDAYS = buildDailySessions('2027-01-04', '2027-01-08');

function getStreaks(sessions: Session[], today = TODAY) {
  return countStreaks(groupSessionsByDate(sessions), today);
}

it('all streaks are 0 without sessions', () => {
  expect(getStreaks([])).toEqual({
    currentDayCount: 0,
    pendingDayCount: 0,
    bestDayCount: 0,
    alarmMorningCount: 0,
  });
});

describe('the current streak', () => {
  it('counts consecutive days ending today', () => {
    expect(getStreaks(MONDAY_TO_TODAY).currentDayCount).toBe(4);
  });

  it("is 0 before today's completion", () => {
    expect(getStreaks(MONDAY_TO_WEDNESDAY).currentDayCount).toBe(0);
  });

  it('counts a day with two alarms once', () => {
    const sessions = [
      ...MONDAY_TO_TODAY,
      buildSession({ firedAt: '2027-01-13T14:00' }),
    ];

    expect(getStreaks(sessions).currentDayCount).toBe(4);
  });

  it('counts a completion after 60:01', () => {
    const sessions = [
      ...MONDAY_TO_WEDNESDAY,
      buildTimedSession('2027-01-14T06:30', 3601),
    ];

    expect(getStreaks(sessions).currentDayCount).toBe(4);
  });

  it('restarts on Monday with a weekday-only alarm', () => {
    expect(
      getStreaks([...PREVIOUS_WEEKDAYS, ...MONDAY_TO_TODAY]).currentDayCount,
    ).toBe(4);
  });

  it('ignores a session dated tomorrow after travel west', () => {
    expect(getStreaks(MONDAY_TO_TODAY, '2027-01-13').currentDayCount).toBe(3);
  });

  it('does not depend on the order of the sessions', () => {
    expect(getStreaks([...MONDAY_TO_TODAY].reverse()).currentDayCount).toBe(4);
  });

  it.each([
    ['the end of a month', '2027-01-30', '2027-02-02'],
    ['the end of a year', '2026-12-30', '2027-01-02'],
    ['a leap day', '2028-02-27', '2028-03-01'],
    ['the start of daylight saving', '2027-03-27', '2027-03-30'],
    ['the end of daylight saving', '2027-10-30', '2027-11-02'],
  ])('continues across %s', (_name, firstDate, lastDate) => {
    const sessions = buildDailySessions(firstDate, lastDate);

    expect(getStreaks(sessions, lastDate).currentDayCount).toBe(4);
  });
});

describe('the pending streak', () => {
  it.each([
    ['today', 0, '2027-01-13'],
    ['yesterday', 3, '2027-01-14'],
    ['two days ago', 0, '2027-01-15'],
  ])('of three days that ended %s is %i', (_name, expectedCount, today) => {
    expect(getStreaks(MONDAY_TO_WEDNESDAY, today).pendingDayCount).toBe(
      expectedCount,
    );
  });
});

describe('the best streak', () => {
  it('is an earlier streak that was longer', () => {
    expect(
      getStreaks([...PREVIOUS_WEEKDAYS, ...MONDAY_TO_TODAY]).bestDayCount,
    ).toBe(5);
  });

  it('can be the current streak', () => {
    expect(
      getStreaks([...buildDailySessions('2027-01-04'), ...MONDAY_TO_TODAY])
        .bestDayCount,
    ).toBe(4);
  });
});

describe('alarm mornings in a row', () => {
  it('skip the weekend of a weekday-only alarm', () => {
    expect(
      getStreaks([...PREVIOUS_WEEKDAYS, ...MONDAY_TO_TODAY]).alarmMorningCount,
    ).toBe(9);
  });

  it('restart after a day without a completion', () => {
    const sessions = [
      ...PREVIOUS_WEEKDAYS,
      buildAbandonedSession('2027-01-09T06:30'),
      ...MONDAY_TO_TODAY,
    ];

    expect(getStreaks(sessions).alarmMorningCount).toBe(4);
  });

  it('continue if one of two alarms of a day was completed', () => {
    const sessions = [
      ...MONDAY_TO_TODAY,
      buildAbandonedSession('2027-01-14T14:00'),
    ];

    expect(getStreaks(sessions).alarmMorningCount).toBe(4);
  });

  it("are unchanged while today's alarm rings", () => {
    const sessions = [
      ...MONDAY_TO_WEDNESDAY,
      buildRingingSession('2027-01-14T06:30'),
    ];

    expect(getStreaks(sessions).alarmMorningCount).toBe(3);
  });
});
