import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  createConstantSegment,
  sampleSegments,
} from '../../../../dev/motion/syntheticMotion';
import { loadHistory } from '../../../../src/core/storage/history';
import { buildAlarm } from '../../../support/builders';
import { performJumps, shakePhone } from '../../../support/motion';
import { runAndSettle } from '../../../support/renderApp';
import { getJumpCounter, renderJumpTask } from '../../../support/ringing';

const REJECTION_TEXT = 'Not a jump, try again';

beforeEach(() => jest.clearAllMocks());

describe('counting jumps', () => {
  it('shows the count, the goal and the difficulty', async () => {
    const app = await renderJumpTask({
      alarms: [buildAlarm({ jumpGoal: 15, difficulty: 'strict' })],
    });

    await performJumps(app, 9);

    expect(getJumpCounter()).toHaveTextContent('9/ 15');
    expect(getJumpCounter()).toHaveAccessibilityValue({ now: 60 });
    expect(screen.getByText('Strict')).toBeOnTheScreen();
    expect(screen.getByText('Keep jumping')).toBeOnTheScreen();
  });

  it.each([
    ['forgiving', 1],
    ['balanced', 0],
  ] as const)(
    'on %s counts a small hop as %i',
    async (difficulty, expectedCount) => {
      const { device } = await renderJumpTask({
        alarms: [buildAlarm({ difficulty })],
      });
      const hopSamples = sampleSegments([
        createConstantSegment(1, 1000),
        createConstantSegment(0.1, 80),
        createConstantSegment(1.8, 40),
        createConstantSegment(1, 400),
      ]);

      await runAndSettle(() => device.accelerometer.emitSamples(hopSamples));

      expect(getJumpCounter()).toHaveAccessibleName(
        `${expectedCount} of 10 jumps`,
      );
    },
  );

  it('never counts past the goal', async () => {
    const app = await renderJumpTask();

    await performJumps(app, 13);

    expect(await loadHistory(app.device.keyValueStore)).toMatchObject([
      { jumpsCounted: 10 },
    ]);
  });

  it('vibrates for each jump and not for a shake', async () => {
    const app = await renderJumpTask();

    await performJumps(app, 3);
    await shakePhone(app);

    expect(app.device.vibrator.vibrate).toHaveBeenCalledTimes(3);
  });

  it('announces each count and each rejection to screen readers', async () => {
    const app = await renderJumpTask();

    await performJumps(app, 2);
    await shakePhone(app);

    expect(
      jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
    ).toEqual([['1 of 10'], ['2 of 10'], [REJECTION_TEXT]]);
  });
});

describe('shaking the phone', () => {
  it('leaves the count unchanged and says that it is not a jump', async () => {
    const app = await renderJumpTask();
    await performJumps(app, 2);

    await shakePhone(app);

    expect(getJumpCounter()).toHaveAccessibleName('2 of 10 jumps');
    expect(screen.getByText(REJECTION_TEXT)).toBeOnTheScreen();
  });

  it('is stored as a rejected motion', async () => {
    const app = await renderJumpTask();

    await shakePhone(app);
    await performJumps(app, 10);

    const [session] = await loadHistory(app.device.keyValueStore);
    expect(session.rejectedMotions).toBeGreaterThan(0);
  });

  it('hides the message at the next jump', async () => {
    const app = await renderJumpTask();
    await shakePhone(app);

    await performJumps(app, 1);

    expect(screen.queryByText(REJECTION_TEXT)).not.toBeOnTheScreen();
  });

  it('hides the message after 2.5 seconds', async () => {
    const app = await renderJumpTask();
    await shakePhone(app);

    await app.advanceClock(2500);

    expect(getJumpCounter()).toBeOnTheScreen();
    expect(screen.queryByText(REJECTION_TEXT)).not.toBeOnTheScreen();
  });

  it('keeps the message while the shaking continues', async () => {
    const app = await renderJumpTask();
    await shakePhone(app);
    await app.advanceClock(2000);

    await shakePhone(app);
    await app.advanceClock(2000);

    expect(screen.getByText(REJECTION_TEXT)).toBeOnTheScreen();
  });
});
