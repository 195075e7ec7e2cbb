import * as z from 'zod/mini';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const TIME_FORMATS = ['system', '12h', '24h'] as const;

export const settingsSchema = z.object({
  systemAlarmsEnabled: z.boolean(),
  tutorialDone: z.boolean(),
  eveningReminderEnabled: z.boolean(),
  theme: z.enum(THEME_PREFERENCES),
  timeFormat: z.enum(TIME_FORMATS),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  systemAlarmsEnabled: true,
  tutorialDone: false,
  eveningReminderEnabled: true,
  theme: 'system',
  timeFormat: 'system',
};
