import fc from 'fast-check';

import { getNextOccurrences } from '../../../src/core/schedule/occurrences';
import { planSchedule } from '../../../src/core/schedule/planSchedule';
import type { StoredState } from '../../../src/models/StoredState';
import {
  instantArbitrary,
  PROPERTY_OPTIONS,
  repeatDaysArbitrary,
  timeArbitrary,
} from '../../support/arbitraries';
import {
  buildAlarm,
  buildCodeAlarmState,
  buildEntitlement,
  buildSettings,
  buildState,
  DEFAULT_NOW,
  FIRST_OCCURRENCE,
} from '../../support/builders';

function planInstants(state: StoredState, kind = 'alarm', now = DEFAULT_NOW) {
  return planSchedule(state, new Date(now), 64)
    .triggers.filter(trigger => trigger.kind === kind)
    .map(({ timestampMs }) => new Date(timestampMs));
}

describe('alarm notifications', () => {
  const state = buildState({ alarms: [buildAlarm()] });

  it('repeats the next occurrence every 30 s for ten minutes', () => {
    const startMs = new Date(FIRST_OCCURRENCE).getTime();

    expect(planInstants(state).slice(0, 21)).toEqual(
      Array.from(
        { length: 21 },
        (_, index) => new Date(startMs + index * 30_000),
      ),
    );
  });

  it('covers the next 7 occurrences', () => {
    const days = new Set(planInstants(state).map(instant => instant.getDate()));

    expect([...days]).toEqual([15, 16, 17, 18, 19, 20, 21]);
  });

  it('spends the remaining budget on repeats of the following occurrence', () => {
    expect(planInstants(state)).toContainEqual(new Date('2027-01-16T06:40'));
  });

  it('plans nothing for a disabled alarm', () => {
    const plan = planSchedule(
      buildState({ alarms: [buildAlarm({ enabled: false })] }),
      new Date(DEFAULT_NOW),
      64,
    );

    expect(plan).toEqual({ triggers: [], systemRules: [] });
  });

  it('starts after a skipped date', () => {
    const skippedState = buildState({
      alarms: [buildAlarm({ excludedDate: '2027-01-15' })],
    });

    expect(planInstants(skippedState)[0]).toEqual(new Date('2027-01-16T06:30'));
  });
});

describe('evening reminder', () => {
  const alarms = [buildAlarm({ armedAfter: '2027-01-14T12:00' })];

  it.each([
    ['2027-01-14T19:59', '2027-01-14T20:00'],
    ['2027-01-14T20:00', '2027-01-15T20:00'],
  ])('at %s is planned once, for %s', (now, expected) => {
    expect(planInstants(buildState({ alarms }), 'reminder', now)).toEqual([
      new Date(expected),
    ]);
  });

  it('is not planned when it is turned off', () => {
    const state = buildState({
      alarms,
      settings: buildSettings({ eveningReminderEnabled: false }),
    });

    expect(planInstants(state, 'reminder')).toEqual([]);
  });
});

describe('when Pro has a known end', () => {
  const entitlement = buildEntitlement({
    source: 'monthly',
    expiresAt: '2027-01-16T12:00:00.000Z',
  });

  it('plans no alarm after the end', () => {
    expect(planInstants(buildCodeAlarmState({ entitlement })).at(-1)).toEqual(
      new Date('2027-01-16T06:40'),
    );
  });

  it('plans one notice at the first lost occurrence', () => {
    expect(
      planInstants(buildCodeAlarmState({ entitlement }), 'proEnded'),
    ).toEqual([new Date('2027-01-17T06:30')]);
  });

  it('plans no notice for a jump alarm', () => {
    expect(
      planInstants(
        buildState({ alarms: [buildAlarm()], entitlement }),
        'proEnded',
      ),
    ).toEqual([]);
  });

  it('ignores the period end of a renewing subscription', () => {
    const state = buildCodeAlarmState({
      entitlement: { ...entitlement, willRenew: true },
    });

    expect(planInstants(state).at(-1)).toEqual(new Date('2027-01-21T06:30'));
  });
});

describe('notification budget', () => {
  const caseArbitrary = fc
    .record({
      schedules: fc.array(
        fc.record({ time: timeArbitrary, repeatDays: repeatDaysArbitrary }),
        { minLength: 1, maxLength: 120, size: 'max' },
      ),
      now: instantArbitrary,
      maxCount: fc.constantFrom(50, 64),
    })
    .map(({ schedules, now, maxCount }) => {
      const alarms = schedules.map((schedule, index) =>
        buildAlarm({
          ...schedule,
          id: `alarm-${index}`,
          armedAfter: now.toISOString(),
        }),
      );
      const { triggers } = planSchedule(buildState({ alarms }), now, maxCount);
      return {
        now,
        maxCount,
        triggers,
        timestamps: triggers
          .filter(({ kind }) => kind === 'alarm')
          .map(({ timestampMs }) => timestampMs),
        occurrenceTimestamps: alarms
          .flatMap(alarm => getNextOccurrences(alarm, now, 7).map(Number))
          .sort((first, second) => first - second),
      };
    });

  function checkProperty(
    assertion: Parameters<typeof caseArbitrary.map<void>>[0],
  ) {
    fc.assert(fc.property(caseArbitrary, assertion), PROPERTY_OPTIONS);
  }

  it('never exceeds the cap', () => {
    checkProperty(({ triggers, maxCount }) =>
      expect(triggers.length).toBeLessThanOrEqual(maxCount),
    );
  });

  it('holds only future triggers', () => {
    checkProperty(({ triggers, now }) =>
      expect(triggers[0].timestampMs).toBeGreaterThan(now.getTime()),
    );
  });

  it('holds no trigger twice', () => {
    checkProperty(({ triggers }) =>
      expect(
        new Set(
          triggers.map(
            trigger => `${trigger.occurrenceId}/${trigger.timestampMs}`,
          ),
        ).size,
      ).toBe(triggers.length),
    );
  });

  it('always holds the last repeat of the next occurrence', () => {
    checkProperty(({ timestamps, occurrenceTimestamps }) =>
      expect(timestamps).toContain(occurrenceTimestamps[0] + 600_000),
    );
  });

  it('holds the soonest occurrences that fit beside the repeats and the reminder', () => {
    checkProperty(({ timestamps, occurrenceTimestamps, maxCount }) =>
      expect(timestamps).toEqual(
        expect.arrayContaining(occurrenceTimestamps.slice(0, maxCount - 21)),
      ),
    );
  });
});
