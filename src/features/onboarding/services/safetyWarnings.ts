/** The text of each warning is under `onboarding.safety.warnings.<id>`. */
export const SAFETY_WARNINGS = [
  { id: 'medical', icon: 'medical-bag' },
  { id: 'delivery', icon: 'bell-off-outline' },
  { id: 'test', icon: 'alarm-check' },
  { id: 'surroundings', icon: 'stairs' },
  { id: 'unusedAlarms', icon: 'alarm-off' },
  { id: 'camera', icon: 'camera-off-outline' },
  { id: 'lastResort', icon: 'power' },
] as const;
