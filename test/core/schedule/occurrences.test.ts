import { TZDate } from '@date-fns/tz';
import fc from 'fast-check';

import { getOccurrenceId } from '../../../src/core/schedule/occurrenceId';
import { getNextOccurrences } from '../../../src/core/schedule/occurrences';
import {
  instantArbitrary,
  PROPERTY_OPTIONS,
  TIME_ZONES,
  timeArbitrary,
  weekdaysArbitrary,
} from '../../support/arbitraries';
import { EVERY_DAY, WEEKDAYS } from '../../support/builders';

function listInstants(
  time: string,
  repeatDays: number[],
  now: string,
  count: number,
) {
  return getNextOccurrences({ time, repeatDays }, new Date(now), count);
}

const toDates = (...dateTimes: string[]) =>
  dateTimes.map(dateTime => new Date(dateTime));

describe('getNextOccurrences', () => {
  it.each([
    ['2027-01-15T06:29:59.999', '2027-01-15T06:30'],
    ['2027-01-15T06:30', '2027-01-16T06:30'],
  ])('at %s returns %s', (now, expected) => {
    expect(listInstants('06:30', EVERY_DAY, now, 1)).toEqual(toDates(expected));
  });

  it('returns one occurrence for a once-only alarm', () => {
    expect(listInstants('06:30', [], '2027-01-14T22:00', 7)).toEqual(
      toDates('2027-01-15T06:30'),
    );
  });

  it('skips the days that the alarm does not repeat on', () => {
    expect(listInstants('06:30', WEEKDAYS, '2027-01-14T22:00', 2)).toEqual(
      toDates('2027-01-15T06:30', '2027-01-18T06:30'),
    );
  });

  it('reads weekday 0 as Sunday', () => {
    expect(listInstants('09:00', [0], '2027-01-14T22:00', 1)).toEqual(
      toDates('2027-01-17T09:00'),
    );
  });

  it('keeps the wall-clock time when DST starts overnight', () => {
    expect(listInstants('08:30', [], '2027-03-27T23:00', 1)).toEqual(
      toDates('2027-03-28T06:30Z'),
    );
  });

  it('moves a time in the DST gap forward for that day only', () => {
    setTimeZone('America/New_York');

    expect(
      listInstants('02:30', EVERY_DAY, '2027-03-13T22:00', 2).map(Number),
    ).toEqual([
      Date.parse('2027-03-14T07:30Z'),
      new TZDate(2027, 2, 15, 2, 30, 'America/New_York').getTime(),
    ]);
  });

  it('returns the first instant of a repeated time', () => {
    setTimeZone('America/New_York');

    expect(listInstants('01:30', EVERY_DAY, '2027-11-06T22:00', 1)).toEqual(
      toDates('2027-11-07T05:30Z'),
    );
  });

  it('does not return the second instant of a repeated time', () => {
    setTimeZone('America/New_York');

    expect(listInstants('01:30', EVERY_DAY, '2027-11-07T06:10Z', 1)).toEqual(
      toDates('2027-11-08T01:30'),
    );
  });

  it('keeps the date of an occurrence that a DST gap moves past midnight', () => {
    setTimeZone('America/Nuuk');
    const [instant] = listInstants('23:30', [6], '2027-03-28T00:10', 1);

    expect(getOccurrenceId({ id: 'a', time: '23:30' }, instant)).toBe(
      'a@2027-03-27T23:30',
    );
  });
});

describe.each(TIME_ZONES)('getNextOccurrences in %s', timeZone => {
  const alarmArbitrary = fc.record({
    time: timeArbitrary,
    repeatDays: weekdaysArbitrary,
  });

  /** Finds the occurrences minute by minute, with no calendar arithmetic. */
  function scanOccurrences(
    { time, repeatDays }: { time: string; repeatDays: number[] },
    now: Date,
  ) {
    const [hour, minute] = time.split(':').map(Number);
    const instants: Date[] = [];
    const seenDays = new Set<string>();
    const startMs = Math.floor(now.getTime() / 60_000 - 120) * 60_000;
    for (let ms = startMs; instants.length < 2; ms += 60_000) {
      const instant = new Date(ms);
      if (
        instant.getMinutes() === minute &&
        instant.getHours() === hour &&
        repeatDays.includes(instant.getDay()) &&
        !seenDays.has(instant.toDateString())
      ) {
        seenDays.add(instant.toDateString());
        instants.push(...(instant > now ? [instant] : []));
      }
    }
    return instants;
  }

  beforeEach(() => setTimeZone(timeZone));

  it('agrees with a minute-by-minute scan outside DST gaps', () => {
    fc.assert(
      fc.property(alarmArbitrary, instantArbitrary, (alarm, now) => {
        const instants = getNextOccurrences(alarm, now, 2);
        fc.pre(
          instants.every(instant =>
            instant.toTimeString().startsWith(alarm.time),
          ),
        );

        expect(instants).toEqual(scanOccurrences(alarm, now));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns the same later occurrences once the first has passed', () => {
    fc.assert(
      fc.property(alarmArbitrary, instantArbitrary, (alarm, now) => {
        const [first, ...rest] = getNextOccurrences(alarm, now, 7);

        expect(getNextOccurrences(alarm, first, 6)).toEqual(rest);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
