export const SOUND_IDS = [
  'risingLoop',
  'classicBeep',
  'twinBell',
  'sunrise',
  'marimbaHop',
  'morningBirds',
  'bugleCall',
] as const;

export type SoundId = (typeof SOUND_IDS)[number];

export interface Sound {
  id: SoundId;
  /** Translation key of the display name. */
  name: `sounds.${SoundId}`;
  kind: 'system' | 'app' | 'risingLoop';
  /** A file in assets/sounds. Its base name is also an Android resource name. */
  fileName: string;
}

export const DEFAULT_SOUND_ID: SoundId = 'risingLoop';

function defineSound(
  id: SoundId,
  kind: Sound['kind'],
  fileName: string,
): Sound {
  return { id, name: `sounds.${id}`, kind, fileName };
}

export const SOUNDS: Record<SoundId, Sound> = {
  risingLoop: defineSound('risingLoop', 'risingLoop', 'rising_loop.wav'),
  classicBeep: defineSound('classicBeep', 'system', 'classic_beep.wav'),
  twinBell: defineSound('twinBell', 'system', 'twin_bell.wav'),
  sunrise: defineSound('sunrise', 'app', 'sunrise.wav'),
  marimbaHop: defineSound('marimbaHop', 'app', 'marimba_hop.wav'),
  morningBirds: defineSound('morningBirds', 'app', 'morning_birds.wav'),
  bugleCall: defineSound('bugleCall', 'app', 'bugle_call.wav'),
};
