import { screen, within } from '@testing-library/react-native';

import { buildSession, buildSettings } from '../../support/builders';
import {
  buildAbandonedSession,
  buildDailySessions,
  buildTimedSession,
} from '../../support/history';
import {
  blockHistoryLoad,
  failHistoryLoad,
  renderProgress,
} from '../../support/progress';
import { renderApp } from '../../support/renderApp';

const THREE_MORNINGS = buildDailySessions('2027-01-12', '2027-01-14');

function getDayLabels(name = /^\w+day, /) {
  return screen
    .queryAllByRole('img', { name })
    .map(day => day.props['aria-label']);
}

function getRecentMorningTexts() {
  return within(screen.getByRole('listitem'))
    .getAllByText(/./)
    .map(text => text.props.children);
}

describe('three completed mornings this week', () => {
  it('mark three days', async () => {
    await renderProgress({ history: THREE_MORNINGS });

    expect(getDayLabels(/woke$/)).toEqual([
      'Tuesday, woke',
      'Wednesday, woke',
      'Thursday, woke',
    ]);
  });

  it("sum to the month's jump total", async () => {
    await renderProgress({ history: THREE_MORNINGS });

    expect(
      screen.getByRole('heading', { name: 'Jumps in January' }),
    ).toHaveTextContent(/January30$/);
  });

  it('are described by the chart', async () => {
    await renderProgress({ history: THREE_MORNINGS });

    expect(
      screen.getByLabelText(
        'Jumps by day. January 12: 10, January 13: 10, January 14: 10',
      ),
    ).toBeVisible();
  });

  it('make a streak of three days', async () => {
    await renderProgress({ history: THREE_MORNINGS });

    expect(screen.getByText('3 days')).toBeVisible();
  });
});

describe('the week strip', () => {
  it('counts a missed morning', async () => {
    await renderProgress({
      history: [buildAbandonedSession('2027-01-11T06:30'), ...THREE_MORNINGS],
    });

    expect(screen.getByLabelText('Monday, missed')).toBeVisible();
    expect(screen.getByText('Woke 3 of 4 mornings')).toBeVisible();
  });

  it("starts on the region's first day of the week", async () => {
    await renderProgress({
      history: THREE_MORNINGS,
      configureDevice: ({ region }) =>
        region.getSettings.mockReturnValue({
          uses24HourClock: false,
          firstDayOfWeek: 0,
        }),
    });

    expect(getDayLabels()[0]).toBe('Sunday, no result');
  });
});

it.each(['4 days', 'Best: 5 days', '9 alarm mornings in a row'])(
  'a weekday-only alarm shows "%s" on its second Thursday',
  async expectedText => {
    await renderProgress({
      history: [
        ...buildDailySessions('2027-01-04', '2027-01-08'),
        ...buildDailySessions('2027-01-11', '2027-01-14'),
      ],
    });

    expect(screen.getByText(expectedText)).toBeVisible();
  },
);

describe('at midnight, the open screen', () => {
  it('shows the streak through yesterday', async () => {
    const app = await renderProgress({
      now: '2027-01-14T23:59:59',
      history: THREE_MORNINGS,
    });

    await app.setClock('2027-01-15T00:00');

    expect(screen.getByText('0 days')).toBeVisible();
    expect(screen.getByText('3 days through yesterday')).toBeVisible();
  });

  it('starts a new week', async () => {
    const app = await renderProgress({
      now: '2027-01-17T23:59:59',
      history: THREE_MORNINGS,
    });

    await app.setClock('2027-01-18T00:00');

    expect(screen.getByText('No mornings yet')).toBeVisible();
  });

  it.each([
    ['February', '2027-01-31'],
    ['January', '2027-12-31'],
  ])('starts %s after %s', async (expectedMonth, lastDate) => {
    const app = await renderProgress({
      now: `${lastDate}T23:59:59`,
      history: buildDailySessions(lastDate),
    });

    await app.advanceClock(1000);

    expect(screen.getByText(`Jumps in ${expectedMonth}`)).toBeVisible();
    expect(screen.getByLabelText('No jumps yet this month')).toBeVisible();
  });
});

describe('a recent morning', () => {
  it.each([
    [
      'a label',
      buildSession({ label: 'Work' }),
      ['Today', 'Took 1 min 30 s', 'Up at 6:31 AM · Work'],
    ],
    [
      'a completion after 60:00',
      buildTimedSession('2027-01-13T06:30', 3600),
      ['Yesterday', 'Took 1 h', 'Up at 7:30 AM'],
    ],
    [
      'a completion after 60:01',
      buildTimedSession('2027-01-13T06:30', 3601),
      ['Yesterday', 'Took 1 h', 'Up late, at 7:30 AM'],
    ],
    [
      'no completion',
      buildAbandonedSession('2027-01-12T06:30'),
      ['Tue, Jan 12', 'Missed', 'Set for 6:30 AM'],
    ],
  ])('describes a session with %s', async (_name, session, expectedTexts) => {
    await renderProgress({ history: [session] });

    expect(getRecentMorningTexts()).toEqual(expectedTexts);
  });

  it('keeps its wake time after travel', async () => {
    const session = buildSession({ firedAt: '2027-01-14T06:30' });
    setTimeZone('America/Los_Angeles');

    await renderProgress({ history: [session] });

    expect(getRecentMorningTexts()).toEqual([
      'Today',
      'Took 1 min 30 s',
      'Up at 6:31 AM',
    ]);
  });

  it('follows the time format setting', async () => {
    await renderProgress({
      history: [buildSession()],
      settings: buildSettings({ timeFormat: '24h' }),
    });

    expect(screen.getByText('Up at 06:31')).toBeVisible();
  });
});

describe('without a history, the screen', () => {
  it('asks for a first alarm and has nothing to share', async () => {
    await renderProgress();

    expect(screen.getByText('Complete your first alarm')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  it('leads to the alarm list', async () => {
    const app = await renderProgress();

    await app.press('Go to alarms');

    expect(screen.getByRole('tab', { name: 'Alarms' })).toBeSelected();
  });
});

describe('loading the history', () => {
  it('shows a spinner while it is pending', async () => {
    const app = await renderApp({ history: THREE_MORNINGS });
    blockHistoryLoad(app);

    await app.press('Progress', 'tab');

    expect(screen.getByLabelText('Loading')).toBeVisible();
  });

  it('reports a failure', async () => {
    const app = await renderApp({ history: THREE_MORNINGS });
    failHistoryLoad(app);

    await app.press('Progress', 'tab');

    expect(screen.getByText("Couldn't load your progress")).toBeVisible();
  });

  it('succeeds on Retry', async () => {
    const app = await renderApp({ history: THREE_MORNINGS });
    failHistoryLoad(app);
    await app.press('Progress', 'tab');

    await app.press('Retry');

    expect(screen.getByText('3 days')).toBeVisible();
  });
});

it('the header opens Settings', async () => {
  const app = await renderProgress();

  await app.press('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
