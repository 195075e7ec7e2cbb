import { NATIVE_CALL_TIMEOUT_MS } from '../../../../src/core/platform/native/rejectOnTimeout';

/** Starts `call` on fake timers, advances them to the timeout and returns its promise. */
export function runUntilTimeout(call: () => Promise<unknown>) {
  jest.useFakeTimers();
  const result = call();
  jest.advanceTimersByTime(NATIVE_CALL_TIMEOUT_MS);
  return result.finally(() => jest.useRealTimers());
}
