export const FORMAT_VERSION = 1;

export const KEYS = {
  formatVersion: 'formatVersion',
  testAlarm: 'testAlarm',
  openSessions: 'openSessions',
  closedOccurrences: 'closedOccurrences',
  entitlement: 'entitlement',
  settings: 'settings',
  notices: 'notices',
  profile: 'profile',
} as const;

/** One key for each record, so that a write is small and a corrupt value affects no other. */
export const KEY_PREFIXES = {
  alarm: 'alarm/',
  photo: 'photo/',
  codeSet: 'codeSet/',
  /** Followed by yyyy-MM. */
  sessions: 'sessions/',
  quarantine: 'quarantine/',
} as const;
