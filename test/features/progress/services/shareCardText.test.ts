import { summarizeProgress } from '../../../../src/core/progress/summarizeProgress';
import {
  getCardHeadline,
  getCardStreakLabel,
} from '../../../../src/features/progress/services/shareCardText';
import type { Session } from '../../../../src/models/Session';
import { buildSession } from '../../../support/builders';
import {
  buildAbandonedSession,
  buildDailySessions,
} from '../../../support/history';

function buildSummary(sessions: Session[]) {
  return summarizeProgress(sessions, '2027-01-14', 1);
}

it.each([
  ['jump alarms', [buildSession()], 10, 'jumps in January'],
  [
    'only photo alarms',
    [buildSession({ taskType: 'photo', jumpsCounted: 0 })],
    1,
    'morning on time in January',
  ],
  ['no alarms', buildDailySessions('2026-12-31'), 0, 'jumps in January'],
])(
  'the headline describes a month with %s',
  (_name, sessions, count, caption) => {
    expect(getCardHeadline(buildSummary(sessions))).toEqual({ count, caption });
  },
);

it.each([
  [
    'consecutive days',
    '2-day streak',
    buildDailySessions('2027-01-13', '2027-01-14'),
  ],
  [
    'days with a gap',
    '2 alarm mornings in a row',
    [...buildDailySessions('2027-01-08'), buildSession()],
  ],
  ['a missed day', null, [buildAbandonedSession('2027-01-14T06:30')]],
])('the streak label after %s is %p', (_name, expectedLabel, sessions) => {
  expect(getCardStreakLabel(buildSummary(sessions).streaks)).toBe(
    expectedLabel,
  );
});
