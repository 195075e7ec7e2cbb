import { createJumpSamples } from '../../../../dev/motion/syntheticMotion';
import { MotionPlayer } from '../../../../dev/preview/motion/MotionPlayer';
import { createJumpDetector } from '../../../../src/features/jump/services/jumpDetector';
import type { AccelerometerSample } from '../../../../src/models/AccelerometerSample';
import { FakeAccelerometer } from '../../../fakes/FakeAccelerometer';

function startPlayer(playbackRate = 1) {
  const accelerometer = new FakeAccelerometer();
  const player = new MotionPlayer(accelerometer);
  const samples: AccelerometerSample[] = [];
  accelerometer.subscribe(sample => samples.push(sample), jest.fn());
  // Discards the sample with which the fake answers a subscription.
  jest.runAllTicks();
  samples.length = 0;
  return { player, samples, stopPlayback: player.startPlayback(playbackRate) };
}

function countJumps(samples: AccelerometerSample[]) {
  const detector = createJumpDetector('strict');
  return samples.filter(sample => detector.processSample(sample) === 'jump')
    .length;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('MotionPlayer', () => {
  it('sends rest samples at 50 Hz while nothing is queued', () => {
    const { samples } = startPlayer();

    jest.advanceTimersByTime(1000);

    expect(samples.map(({ z }) => z)).toEqual(Array(50).fill(1));
  });

  it.each([
    [1, 2000, 2],
    [1, 5000, 5],
    [20, 260, 5],
  ])(
    'at rate %i plays in %i ms %i of five jumps queued at once',
    (playbackRate, elapsedMs, expectedCount) => {
      const { player, samples } = startPlayer(playbackRate);
      for (let index = 0; index < 5; index += 1) {
        player.enqueueMotion('a jump', createJumpSamples());
      }

      jest.advanceTimersByTime(elapsedMs);

      expect(countJumps(samples)).toBe(expectedCount);
    },
  );

  it("keeps a recording's own sample intervals", () => {
    const { player, samples } = startPlayer();
    player.enqueueMotion(
      'uneven.csv',
      [500, 510, 545, 550].map(timestampMs => ({
        timestampMs,
        x: 0,
        y: 1,
        z: 0,
      })),
    );

    jest.advanceTimersByTime(80);

    expect(
      samples.map(({ timestampMs }) => timestampMs - samples[0].timestampMs),
    ).toEqual([0, 10, 45, 50]);
  });

  it('names the motion that is playing', () => {
    const { player } = startPlayer();
    player.enqueueMotion('first.csv', createJumpSamples());
    player.enqueueMotion('second.csv', createJumpSamples());

    jest.advanceTimersByTime(1500);

    expect(player.getMotionName()).toBe('second.csv');
  });

  it('discards queued motion on clearQueue', () => {
    const { player, samples } = startPlayer();
    player.enqueueMotion('a jump', createJumpSamples());

    player.clearQueue();
    jest.advanceTimersByTime(2000);

    expect(countJumps(samples)).toBe(0);
  });

  it('sends nothing after playback stops', () => {
    const { samples, stopPlayback } = startPlayer();

    stopPlayback();
    jest.advanceTimersByTime(1000);

    expect(samples).toEqual([]);
  });
});
