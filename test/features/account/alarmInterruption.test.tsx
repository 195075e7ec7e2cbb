import { EMAIL_CODE } from '../../fakes/FakeAccountServer';
import {
  openAccount,
  openSignIn,
  pasteCode,
  queryAccountRow,
  queryHeading,
  sendSocketMessage,
  submitEmail,
} from '../../support/account';
import { buildAlarm, FIRST_OCCURRENCE } from '../../support/builders';
import { completeJumpTask } from '../../support/motion';

const ONE_MINUTE_BEFORE_ALARM = {
  alarms: [buildAlarm()],
  now: '2027-01-15T06:29',
};

it('accepts the emailed code after an alarm', async () => {
  const app = await openSignIn(ONE_MINUTE_BEFORE_ALARM);
  await submitEmail(app);
  await app.setClock(FIRST_OCCURRENCE);
  await completeJumpTask(app);
  await app.press('Done');

  await pasteCode(EMAIL_CODE);

  expect(queryAccountRow(/Signed in with email/)).toBeOnTheScreen();
});

it('lets Success open Progress from the code step', async () => {
  const app = await openSignIn(ONE_MINUTE_BEFORE_ALARM);
  await submitEmail(app);
  await app.setClock(FIRST_OCCURRENCE);
  await completeJumpTask(app);

  await app.press('Progress');

  expect(queryHeading('Progress')).toBeOnTheScreen();
});

it('returns to Settings when the account was deleted during the alarm', async () => {
  const app = await openAccount(ONE_MINUTE_BEFORE_ALARM);
  await app.setClock(FIRST_OCCURRENCE);
  await sendSocketMessage(app, '{"type":"account_deleted"}');
  await completeJumpTask(app);

  await app.press('Done');

  expect(queryAccountRow(/Account deleted/)).toBeOnTheScreen();
});
