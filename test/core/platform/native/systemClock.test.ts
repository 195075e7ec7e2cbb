import { systemClock } from '../../../../src/core/platform/native/systemClock';

const NOW = new Date('2027-01-15T05:30:00Z');

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

it('returns the current time', () => {
  expect(systemClock.getNow()).toEqual(NOW);
});

it.each([
  [999, 0],
  [1000, 1],
  [5000, 1],
])(
  'after %i ms has fired a 1000 ms timer %i times',
  (elapsedMs, expectedCount) => {
    const onTimeout = jest.fn();
    systemClock.startTimer(onTimeout, 1000);

    jest.advanceTimersByTime(elapsedMs);

    expect(onTimeout).toHaveBeenCalledTimes(expectedCount);
  },
);

it('does not fire a cancelled timer', () => {
  const onTimeout = jest.fn();
  const cancelTimer = systemClock.startTimer(onTimeout, 1000);

  cancelTimer();
  jest.runAllTimers();

  expect(onTimeout).not.toHaveBeenCalled();
});
