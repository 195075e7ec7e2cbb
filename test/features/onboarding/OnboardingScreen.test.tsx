import { screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { loadHistory } from '../../../src/core/storage/history';
import { installBackButton } from '../../support/backButton';
import { performJumps } from '../../support/motion';
import { advanceCards, renderOnboarding } from '../../support/onboarding';
import { runAndSettle } from '../../support/renderApp';
import { getJumpCounter, isAlarmSounding } from '../../support/ringing';
import { renderSettings } from '../../support/settingsNavigation';

async function renderPractice() {
  const app = await renderOnboarding();
  await advanceCards(app);
  await app.press('Start practice');
  return app;
}

async function renderReplay() {
  const app = await renderSettings();
  await app.press('Replay tutorial');
  return app;
}

describe('the cards', () => {
  it.each([
    [1, /No snooze/],
    [2, /Jump, snap/],
    [3, /Wake up safely/],
  ])('has card %i titled %s', async (cardNumber, title) => {
    const app = await renderOnboarding();

    await advanceCards(app, cardNumber - 1);

    expect(screen.getByRole('heading')).toHaveTextContent(title);
    expect(screen.getByLabelText(`Card ${cardNumber} of 3`)).toBeOnTheScreen();
  });

  it('cannot be closed or skipped on the first run', async () => {
    await renderOnboarding();

    expect(screen.getByRole('button')).toHaveAccessibleName('Next');
  });

  it('steps backwards with Back', async () => {
    const app = await renderOnboarding();
    await app.press('Next');

    await app.press('Back');

    expect(screen.getByLabelText('Card 1 of 3')).toBeOnTheScreen();
  });

  it.each([
    [-48, 3],
    [-47, 2],
    [47, 2],
    [48, 1],
  ])(
    'goes from card 2, with a swipe of %i points, to card %i',
    async (translationX, cardNumber) => {
      await advanceCards(await renderOnboarding(), 1);
      const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;

      await runAndSettle(() =>
        fireGestureHandler(gesture, [{ state: State.END, translationX }]),
      );

      expect(
        screen.getByLabelText(`Card ${cardNumber} of 3`),
      ).toBeOnTheScreen();
    },
  );

  it("leaves Android's back button to the system on the first card", async () => {
    const pressBackButton = installBackButton();
    await renderOnboarding();

    expect(await pressBackButton()).toBe(false);
  });

  it.each([
    ['the first run', renderOnboarding],
    ['a replay', renderReplay],
  ])(
    "steps backwards with Android's back button in %s",
    async (_runName, renderRun) => {
      const pressBackButton = installBackButton();
      await advanceCards(await renderRun(), 2);

      await pressBackButton();

      expect(screen.getByLabelText('Card 2 of 3')).toBeOnTheScreen();
    },
  );
});

describe('the practice', () => {
  it('counts toward three jumps with no sound', async () => {
    const app = await renderPractice();

    await performJumps(app, 2);

    expect(getJumpCounter()).toHaveAccessibleName('2 of 3 jumps');
    expect(isAlarmSounding(app)).toBe(false);
  });

  it('ends at the empty alarm list, with no session stored', async () => {
    const app = await renderPractice();
    await performJumps(app, 3);

    await app.press('Get started');

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
    expect(await loadHistory(app.device.keyValueStore)).toEqual([]);
  });

  it('reports a missing sensor without the advice for a ringing alarm', async () => {
    const app = await renderOnboarding();
    app.device.accelerometer.state = 'missing';
    await advanceCards(app);

    await app.press('Start practice');

    expect(screen.getByText("Can't sense your jumps")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Skip' })).toBeOnTheScreen();
    expect(screen.queryByText(/Switch your phone off/)).not.toBeOnTheScreen();
  });

  it('can be skipped before it starts', async () => {
    const app = await renderOnboarding();
    await advanceCards(app);

    await app.press('Skip');

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  });

  it('can be skipped after it starts', async () => {
    const app = await renderPractice();

    await app.press('Skip');

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  });
});

describe('finishing the first run', () => {
  it('is remembered at the next launch', async () => {
    const app = await renderPractice();
    await app.press('Skip');

    app.killApp();
    await app.launchApp();

    expect(screen.getByText('No alarms yet')).toBeOnTheScreen();
  });

  it('reports a failed save and stays on the step', async () => {
    const app = await renderPractice();
    jest
      .spyOn(app.device.keyValueStore, 'setMany')
      .mockRejectedValue(new Error('No space left on device'));

    await app.press('Skip');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(getJumpCounter()).toBeOnTheScreen();
  });
});

describe('a replay from Settings', () => {
  it('returns to Settings with Close', async () => {
    const app = await renderReplay();

    await app.press('Close');

    expect(screen.getByText('Replay tutorial')).toBeOnTheScreen();
  });

  it('returns to Settings after the practice', async () => {
    const app = await renderReplay();
    await advanceCards(app);
    await app.press('Start practice');
    await performJumps(app, 3);

    await app.press('Done');

    expect(screen.getByText('Replay tutorial')).toBeOnTheScreen();
  });
});
