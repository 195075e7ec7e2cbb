import { fireEvent, screen } from '@testing-library/react-native';

import {
  DEFAULT_ROW_NAME,
  fireSwipeEvent,
  readStoredAlarms,
  swipeRow,
} from '../../support/alarms';
import { buildAlarm, FIRST_OCCURRENCE } from '../../support/builders';
import { renderApp, runAndSettle } from '../../support/renderApp';

const DIALOG_TITLE = 'Delete this alarm?';

function fireRowEvent(eventName: string, event?: unknown) {
  const row = screen.getByRole('button', { name: DEFAULT_ROW_NAME });
  return runAndSettle(() => fireEvent(row, eventName, event));
}

async function renderSwipedRow() {
  const app = await renderApp({ alarms: [buildAlarm()] });
  await swipeRow();
  return app;
}

describe('the controls of a row', () => {
  it('are disabled during a swipe', async () => {
    await renderApp({ alarms: [buildAlarm()] });

    await fireSwipeEvent('swipeableOpenStartDrag');

    expect(screen.getByRole('switch')).toBeDisabled();
  });

  it.each([
    ['the row closes', 'swipeableClose'],
    ['a touch follows a cancelled swipe', 'touchStart'],
  ])('are enabled again when %s', async (_name, eventName) => {
    await renderApp({ alarms: [buildAlarm()] });
    await fireSwipeEvent('swipeableOpenStartDrag');

    await fireSwipeEvent(eventName);

    expect(screen.getByRole('switch')).toBeEnabled();
  });
});

describe('deleting an alarm from the list', () => {
  it('asks for confirmation after a swipe', async () => {
    const app = await renderSwipedRow();

    expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
    expect(await readStoredAlarms(app)).toHaveLength(1);
  });

  it('removes the alarm and its registrations when confirmed', async () => {
    const app = await renderSwipedRow();

    await app.press('Delete');

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
    expect(app.device.alarmScheduler.pendingTriggers).toEqual([]);
  });

  it('keeps the alarm when cancelled', async () => {
    const app = await renderSwipedRow();

    await app.press('Cancel');

    expect(screen.queryByText(DIALOG_TITLE)).not.toBeOnTheScreen();
    expect(await readStoredAlarms(app)).toHaveLength(1);
  });

  it('is offered in the options of a row', async () => {
    const app = await renderApp({ alarms: [buildAlarm()] });
    await app.press('Options for 6:30 AM');

    await app.press('Delete');

    expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
  });

  it('is offered after a long press', async () => {
    await renderApp({ alarms: [buildAlarm()] });

    await fireRowEvent('longPress');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
  });

  it('is offered as an accessibility action', async () => {
    await renderApp({ alarms: [buildAlarm()] });

    await fireRowEvent('accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });

    expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();
  });

  it('is replaced by Ringing if the alarm fires during the confirmation', async () => {
    const app = await renderSwipedRow();
    expect(screen.getByText(DIALOG_TITLE)).toBeOnTheScreen();

    await app.setClock(FIRST_OCCURRENCE);

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(
      screen.queryByText(DIALOG_TITLE, { includeHiddenElements: true }),
    ).toBeNull();
    expect(await readStoredAlarms(app)).toHaveLength(1);
  });
});
