import type { Alarm } from './Alarm';
import type { CodeSet } from './CodeSet';
import { type Entitlement, FREE_ENTITLEMENT } from './Entitlement';
import { EMPTY_NOTICES, type Notices } from './Notices';
import type { PhotoRef } from './PhotoRef';
import type { ClosedOccurrence, OpenSession, Session } from './Session';
import { DEFAULT_SETTINGS, type Settings } from './Settings';
import type { TestAlarm } from './TestAlarm';

/** The data that loads before the first screen. Session history loads on demand. */
export interface StoredState {
  alarms: Alarm[];
  photos: PhotoRef[];
  codeSets: CodeSet[];
  testAlarm: TestAlarm | null;
  /** The queue of ringing alarms. The first one is on screen. */
  openSessions: OpenSession[];
  /** Recent occurrences that must not ring again. */
  closedOccurrences: ClosedOccurrence[];
  /** Closed sessions that the next write appends to the history. */
  unsavedSessions: Session[];
  entitlement: Entitlement;
  settings: Settings;
  notices: Notices;
}

export const INITIAL_STATE: StoredState = {
  alarms: [],
  photos: [],
  codeSets: [],
  testAlarm: null,
  openSessions: [],
  closedOccurrences: [],
  unsavedSessions: [],
  entitlement: FREE_ENTITLEMENT,
  settings: DEFAULT_SETTINGS,
  notices: EMPTY_NOTICES,
};
