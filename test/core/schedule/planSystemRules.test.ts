import { planSchedule } from '../../../src/core/schedule/planSchedule';
import { FREE_ENTITLEMENT } from '../../../src/models/Entitlement';
import type { StoredState } from '../../../src/models/StoredState';
import {
  buildAlarm,
  buildCodeAlarmState,
  buildEntitlement,
  buildState,
  DEFAULT_NOW,
  WEEKDAYS,
} from '../../support/builders';

/** Each rule as its date or its weekdays. */
function planRules(state: StoredState) {
  return planSchedule(state, new Date(DEFAULT_NOW), 64).systemRules.map(
    ({ date, weekdays }) => date ?? weekdays,
  );
}

const FOLLOWING_FRIDAYS = [
  '2027-01-22',
  '2027-01-29',
  '2027-02-05',
  '2027-02-12',
];

it('plans one weekly rule for a repeating alarm', () => {
  expect(
    planRules(buildState({ alarms: [buildAlarm({ repeatDays: WEEKDAYS })] })),
  ).toEqual([WEEKDAYS]);
});

it('plans one fixed date for a once-only alarm', () => {
  expect(
    planRules(buildState({ alarms: [buildAlarm({ repeatDays: [] })] })),
  ).toEqual(['2027-01-15']);
});

it('replaces a skipped weekday with its next four dates', () => {
  const alarm = buildAlarm({
    repeatDays: WEEKDAYS,
    excludedDate: '2027-01-15',
  });

  expect(planRules(buildState({ alarms: [alarm] }))).toEqual([
    [1, 2, 3, 4],
    ...FOLLOWING_FRIDAYS,
  ]);
});

it('plans no weekly rule when the only weekday is skipped', () => {
  const alarm = buildAlarm({ repeatDays: [5], excludedDate: '2027-01-15' });

  expect(planRules(buildState({ alarms: [alarm] }))).toEqual(FOLLOWING_FRIDAYS);
});

it('plans only the dates before a known end of Pro', () => {
  const entitlement = buildEntitlement({
    source: 'localTrial',
    expiresAt: '2027-01-16T12:00:00.000Z',
  });

  expect(planRules(buildCodeAlarmState({ entitlement }))).toEqual([
    '2027-01-15',
    '2027-01-16',
  ]);
});

it('plans no rule for a locked alarm', () => {
  expect(
    planRules(buildCodeAlarmState({ entitlement: FREE_ENTITLEMENT })),
  ).toEqual([]);
});
