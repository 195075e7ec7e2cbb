import { useSyncExternalStore } from 'react';

import type { PreviewClock } from './PreviewClock';

/** Renders the caller on every tick of the preview's clock. */
export function useClockTime(clock: PreviewClock): Date {
  return new Date(
    useSyncExternalStore(clock.changes.subscribe, () =>
      clock.getNow().getTime(),
    ),
  );
}
