import { getDayStatus } from '../../../src/core/progress/days';
import {
  buildAbandonedSession,
  buildRingingSession,
  buildTimedSession,
} from '../../support/history';

const FIRED_AT = '2027-01-14T06:30';
const onTime = buildTimedSession(FIRED_AT, 90);
const late = buildTimedSession(FIRED_AT, 7200);
const abandoned = buildAbandonedSession(FIRED_AT);
const ringing = buildRingingSession(FIRED_AT);

it.each([
  ['59:59', 'woke', 3599],
  ['60:00', 'woke', 3600],
  ['60:01', 'missed', 3601],
])(
  'a completion after %s makes the day %s',
  (_name, expectedStatus, durationS) => {
    const session = buildTimedSession(FIRED_AT, durationS);

    expect(getDayStatus([session])).toBe(expectedStatus);
  },
);

it.each([
  ['no session', 'neutral', []],
  ['an abandoned session', 'missed', [abandoned]],
  ['a ringing session', 'neutral', [ringing]],
  ['a session in its task', 'neutral', [{ ...ringing, state: 'inTask' }]],
  ['an abandoned and an on-time session', 'woke', [abandoned, onTime]],
  ['an on-time and a ringing session', 'woke', [onTime, ringing]],
  ['an abandoned and a late session', 'missed', [abandoned, late]],
  ['an abandoned and a ringing session', 'neutral', [abandoned, ringing]],
] as const)('a day with %s is %s', (_name, expectedStatus, sessions) => {
  expect(getDayStatus(sessions)).toBe(expectedStatus);
});
