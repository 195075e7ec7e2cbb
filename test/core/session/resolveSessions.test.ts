import {
  resolveSessions,
  type RingingReport,
} from '../../../src/core/session/resolveSessions';
import { FREE_ENTITLEMENT } from '../../../src/models/Entitlement';
import type { StoredState } from '../../../src/models/StoredState';
import {
  buildAlarm,
  buildCodeAlarmState,
  buildEntitlement,
  buildPhotoAlarmState,
  buildState,
  FIRST_OCCURRENCE,
} from '../../support/builders';

const OCCURRENCE_ID = `alarm-1@${FIRST_OCCURRENCE}`;
const DEFAULT_TASK = { type: 'jump', jumpGoal: 10, difficulty: 'balanced' };
const dailyState = buildState({ alarms: [buildAlarm()] });
const soundingReport = {
  firedOccurrences: [
    {
      occurrenceId: OCCURRENCE_ID,
      timestampMs: new Date(FIRST_OCCURRENCE).getTime(),
      isSounding: true,
    },
  ],
};

function resolveAt(
  state: StoredState,
  now: string,
  report: Partial<RingingReport> = {},
) {
  return resolveSessions(state, new Date(now), {
    firedOccurrences: [],
    isAppRinging: false,
    ...report,
  });
}

describe('opening', () => {
  it('opens no session before the occurrence', () => {
    expect(resolveAt(dailyState, '2027-01-15T06:29:59').openSessions).toEqual(
      [],
    );
  });

  it('records the scheduled instant when the app opens late', () => {
    expect(
      resolveAt(dailyState, '2027-01-15T06:50').openSessions,
    ).toMatchObject([
      {
        state: 'ringing',
        firedAt: '2027-01-15T05:30:00.000Z',
        localDate: '2027-01-15',
        utcOffset: '+01:00',
      },
    ]);
  });

  it('opens one session when both the clock and the system alarm report it', () => {
    expect(
      resolveAt(dailyState, FIRST_OCCURRENCE, soundingReport).openSessions,
    ).toHaveLength(1);
  });

  it.each([FIRST_OCCURRENCE, '2027-01-19T06:45'])(
    'changes nothing when it runs twice at %s',
    now => {
      const resolvedState = resolveAt(dailyState, now);

      expect(resolveAt(resolvedState, now)).toEqual(resolvedState);
    },
  );

  it('ignores an occurrence from before the alarm was saved', () => {
    const state = buildState({
      alarms: [buildAlarm({ armedAfter: '2027-01-15T06:31' })],
    });

    expect(resolveAt(state, '2027-01-15T06:32').openSessions).toEqual([]);
  });

  it('does not reopen an old closed occurrence that the system alarm still reports', () => {
    const now = '2027-01-18T12:00';
    const firedAt = new Date(FIRST_OCCURRENCE).toISOString();
    const state = resolveAt(
      buildState({ closedOccurrences: [{ id: OCCURRENCE_ID, firedAt }] }),
      now,
      soundingReport,
    );

    expect(resolveAt(state, now, soundingReport).openSessions).toEqual([]);
  });

  it('queues overlapping alarms oldest first', () => {
    const state = buildState({
      alarms: [
        buildAlarm({ id: 'later', time: '06:31' }),
        buildAlarm({ id: 'earlier' }),
      ],
    });

    expect(
      resolveAt(state, '2027-01-15T06:32').openSessions.map(
        ({ alarmId }) => alarmId,
      ),
    ).toEqual(['earlier', 'later']);
  });

  it('opens a default jump session for a sounding alarm that cannot be read', () => {
    expect(
      resolveAt(buildState(), FIRST_OCCURRENCE, soundingReport).openSessions[0]
        .task,
    ).toEqual(DEFAULT_TASK);
  });

  it('uses the default jump task when the photo cannot be read', () => {
    expect(
      resolveAt(buildPhotoAlarmState({ photos: [] }), FIRST_OCCURRENCE)
        .openSessions[0].task,
    ).toEqual(DEFAULT_TASK);
  });
});

describe('abandoning', () => {
  const ringingState = resolveAt(dailyState, FIRST_OCCURRENCE);

  it.each([
    ['2027-01-15T07:30:00', 1],
    ['2027-01-15T07:30:01', 0],
  ])('at %s leaves %i silent sessions open', (now, expectedCount) => {
    expect(resolveAt(ringingState, now).openSessions).toHaveLength(
      expectedCount,
    );
  });

  it.each([
    ['the system alarm', soundingReport],
    ['the app', { isAppRinging: true }],
  ])('keeps an old session open while %s rings', (_source, report) => {
    expect(
      resolveAt(ringingState, '2027-01-15T11:00', report).openSessions,
    ).toHaveLength(1);
  });

  it('keeps an old session open while the system alarm cannot be read', () => {
    expect(
      resolveAt(dailyState, '2027-01-15T11:00', { firedOccurrences: null })
        .openSessions,
    ).toHaveLength(1);
  });

  it('queues only the latest missed morning while the system alarm cannot be read', () => {
    expect(
      resolveAt(dailyState, '2027-01-22T11:00', { firedOccurrences: null })
        .openSessions,
    ).toMatchObject([{ localDate: '2027-01-22' }]);
  });

  it('keeps each alarm of one morning open while the system alarm cannot be read', () => {
    const state = buildState({
      alarms: [buildAlarm(), buildAlarm({ id: 'alarm-2', time: '06:31' })],
    });

    expect(
      resolveAt(state, '2027-01-15T11:00', { firedOccurrences: null })
        .openSessions,
    ).toHaveLength(2);
  });

  it('records each missed morning', () => {
    expect(
      resolveAt(dailyState, '2027-01-16T12:00').unsavedSessions,
    ).toMatchObject([
      { localDate: '2027-01-15', state: 'abandoned' },
      { localDate: '2027-01-16', state: 'abandoned' },
    ]);
  });

  it('reports the latest missed morning', () => {
    expect(
      resolveAt(dailyState, '2027-01-16T12:00').notices.missedSession
        ?.localDate,
    ).toBe('2027-01-16');
  });

  it('records at most 31 days of missed mornings', () => {
    expect(
      resolveAt(dailyState, '2037-01-16T12:00').unsavedSessions,
    ).toHaveLength(31);
  });

  it.each(['2027-01-15T12:00', '2027-06-15T12:00'])(
    'disables a missed once-only alarm at %s',
    now => {
      const state = buildState({ alarms: [buildAlarm({ repeatDays: [] })] });

      expect(resolveAt(state, now).alarms[0].enabled).toBe(false);
    },
  );

  it('keeps the code out of the history', () => {
    expect(
      resolveAt(buildCodeAlarmState(), '2027-01-15T12:00').unsavedSessions[0],
    ).not.toHaveProperty('task');
  });
});

describe('Pro', () => {
  function buildTrialState(end: string) {
    return buildCodeAlarmState({
      entitlement: buildEntitlement({
        source: 'localTrial',
        expiresAt: new Date(end).toISOString(),
      }),
    });
  }

  it.each([
    ['2027-01-15T06:30:01', 1],
    ['2027-01-15T06:30:00', 0],
  ])('ending at %s opens %i sessions for 06:30', (end, expectedCount) => {
    expect(
      resolveAt(buildTrialState(end), '2027-01-15T06:45').openSessions,
    ).toHaveLength(expectedCount);
  });

  it('stays expired when the clock moves back', () => {
    const expiredState = resolveAt(
      buildTrialState('2027-01-15T01:00'),
      '2027-01-15T02:00',
    );

    expect(resolveAt(expiredState, '2027-01-14T23:00').entitlement.pro).toBe(
      false,
    );
  });

  it.each([
    ['repeating', [0, 1, 2, 3, 4, 5, 6]],
    ['once-only', []],
  ])(
    'restores a %s alarm without sessions for the locked days',
    (_kind, repeatDays) => {
      const alarms = [
        buildAlarm({ repeatDays, taskType: 'code', codeSetId: 'code-set-1' }),
      ];
      const lockedState = resolveAt(
        buildCodeAlarmState({ alarms, entitlement: FREE_ENTITLEMENT }),
        '2027-01-18T12:00',
      );

      const upgradedState = resolveAt(
        { ...lockedState, entitlement: buildEntitlement() },
        '2027-01-19T06:30',
      );

      expect([
        ...upgradedState.unsavedSessions,
        ...upgradedState.openSessions,
      ]).toMatchObject([{ localDate: '2027-01-19' }]);
    },
  );
});
