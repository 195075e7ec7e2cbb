import { setImmediate } from 'node:timers/promises';

/** The fakes resolve in microtasks, so one macrotask lets every chain of them finish. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}
