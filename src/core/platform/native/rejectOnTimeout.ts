/** Shorter than the reconcile interval of a ringing alarm, so that calls that time out cannot accumulate. */
export const NATIVE_CALL_TIMEOUT_MS = 8000;

/**
 * The engine awaits native calls while it holds a mutex, so a call that never
 * settled would block ringing, stopping and scheduling until the next launch.
 */
export async function rejectOnTimeout<Result>(
  callName: string,
  call: Promise<Result>,
): Promise<Result> {
  let timerId: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timerId = setTimeout(() => {
      reject(
        new Error(`${callName} timed out after ${NATIVE_CALL_TIMEOUT_MS} ms`),
      );
    }, NATIVE_CALL_TIMEOUT_MS);
  });
  try {
    return await Promise.race([call, timeout]);
  } finally {
    clearTimeout(timerId);
  }
}
