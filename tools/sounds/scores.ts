import type { SoundId } from '../../src/models/Sound';
import { INSTRUMENTS } from './instruments';
import type { Mastering } from './mastering';
import type { Track } from './sequencer';

export interface Score {
  stepSeconds: number;
  /** The first track sets the duration. */
  tracks: Track[];
  mastering: Mastering;
}

function repeatBars(repeatCount: number, bars: string[]): string[] {
  return Array.from({ length: repeatCount }, () => bars).flat();
}

// Arpeggios that climb the G major scale and resolve when the loop restarts.
const RISING_ARPEGGIOS = [
  'G5 . B5 . D6 . G6 . G5 . B5 . D6 G6 . .',
  'A5 . C6 . E6 . A6 . A5 . C6 . E6 A6 . .',
  'B5 . D6 . G6 . B6 . B5 . D6 . G6 B6 . .',
  'C6 . E6 . G6 . C7 . D6 . F#6 . A6 D7 . .',
  'G5 B5 D6 G6 . D6 G6 . G5 B5 D6 G6 . G6 B6 .',
  'A5 C6 E6 A6 . E6 A6 . A5 C6 E6 A6 . A6 C7 .',
  'B5 D6 G6 B6 . G6 B6 . B5 D6 G6 B6 . B6 D7 .',
  'C6 E6 G6 C7 . G6 C7 . D6 F#6 A6 D7 . A6 D7 .',
  'E6 G6 B6 E7 E6 G6 B6 E7 E6 G6 B6 E7 G6 B6 E7 G7',
  'F#6 A6 D7 F#7 F#6 A6 D7 F#7 F#6 A6 D7 F#7 A6 D7 F#7 A7',
  'G6 B6 D7 G7 G6 B6 D7 G7 G6 C7 E7 G7 G6 C7 E7 G7',
  'A6 D7 F#7 A7 A6 D7 F#7 A7 A6 C7 D7 F#7 A7 A7 . .',
];

const BEEPS = [
  ...repeatBars(3, ['C7 C7 C7 C7 . . . .']),
  'E7 E7 E7 E7 E7 E7 . .',
];

const BELL_ROLL = [...repeatBars(20, ['E6 G#6']), '. . . . . . . . . .'];

const SUNRISE_MELODY = [
  'D6 . F#6 A6 D7 . C#7 A6',
  'E6 . A6 C#7 E7 . C#7 .',
  'D7 . B6 F#6 B6 . C#7 D7',
  'B6 . A6 G6 D6 . G6 .',
  'F#6 . A6 D7 F#7 . E7 D7',
  'B6 . D7 G7 F#7 . D7 B6',
  'A6 . C#7 E7 G6 . A6 C#7',
  'D7 . A6 F#6 D6+D7 . . .',
];

const SUNRISE_CHORDS = [
  'F#5+A5+D6',
  'A5+C#6+E6',
  'F#5+B5+D6',
  'G5+B5+D6',
  'F#5+A5+D6',
  'G5+B5+D6',
  'G5+A5+C#6',
  'F#5+A5+D6',
].map(chord => `${chord} - - - - - - -`);

const MARIMBA_THEME = [
  'G5+C6 . G6 . E6 . G5 G6 . E6 . C6 G5+E6 . G6 .',
  'A5+C6 . A6 . E6 . A5 A6 . E6 . C6 A5+E6 . A6 .',
  'A5+F6 . C7 . A6 . C6 C7 . A6 . F6 C6+A6 . C7 .',
];

const MARIMBA_BARS = [
  ...MARIMBA_THEME,
  'D6+B6 . G6 . D6 . B5+G6 . . G5 A5 B5 D6 . B5 .',
  ...MARIMBA_THEME,
  'G5 B5 D6 G6 . B5 D6 G6 B6 . D7 . B6 G6 D6 .',
  ...MARIMBA_THEME,
  'D6+B6 . G6 A6 B6 . G6+D7 . E6+C7 . G6 . C6+C7 . . .',
];

const HIGH_BIRDSONG = [
  'C7>G7 - - . C7>G7 - - . A7>E7 A7>E7 A7>E7 A7>E7 A7>E7 A7>E7 . .',
  'G7>F#7 - - - - E7>D#7 - - E7>D#7 - - . . . . .',
  'A7>C7 - A7>C7 - A7>C7 - . D7>A7 G7>E7 D7>A7 G7>E7 C7>A7 - - . .',
  '. . . . . . E7>G7 E7>G7 E7>G7 E7>G7 E7>A7 E7>A7 E7>A7 A7>C7 - .',
  'D7>G7 - G7>E7 - . C7>E7 - A7>D7 - . E7>A7 - - . . .',
];

const LOW_BIRDSONG = [
  '. . . . . . . . . . . . . . . .',
  '. . . . . . . . . . . E6>A6 - E6>A6 - .',
  '. . . . . . . . . . . . . . F6>E6 -',
  '- . C#6>C6 - - - . . . . . . . . . .',
  '. . . . . . . . . . . . . . . .',
];

// Reveille, the traditional bugle call, which is in the public domain.
const REVEILLE_REFRAIN = [
  'G4 - C5 - E5 C5 G4 - E5 - C5 - E5 C5 G4 -',
  'E5 - C5 - E5 C5 G4 - C5 - E5 - - - C5 -',
  'G4 - C5 - E5 C5 G4 - E5 - C5 - E5 C5 G4 -',
  'E5 - C5 - E5 C5 G4 - G4 - C5 - - - - .',
];

const REVEILLE_BRIDGE = [
  'E5 - E5 - E5 - E5 - E5 - G5 - - - E5 -',
  'C5 - E5 - C5 - E5 - C5 - E5 - - - C5 -',
  'E5 - E5 - E5 - E5 - E5 - G5 - - - E5 -',
  'C5 - E5 - C5 - G4 - G4 - C5 - - - - .',
];

export const SCORES: Record<SoundId, Score> = {
  risingLoop: {
    stepSeconds: 0.15,
    tracks: [{ instrument: INSTRUMENTS.pluck, bars: RISING_ARPEGGIOS }],
    mastering: { reverbGain: 0.2, driveDb: 9, crescendoDb: 8 },
  },
  classicBeep: {
    stepSeconds: 0.125,
    tracks: [{ instrument: INSTRUMENTS.buzzer, bars: repeatBars(5, BEEPS) }],
    mastering: { reverbGain: 0, driveDb: 0 },
  },
  twinBell: {
    stepSeconds: 0.05,
    tracks: [{ instrument: INSTRUMENTS.bell, bars: repeatBars(8, BELL_ROLL) }],
    mastering: { reverbGain: 0.1, driveDb: 6 },
  },
  sunrise: {
    stepSeconds: 0.32,
    tracks: [
      { instrument: INSTRUMENTS.chime, bars: SUNRISE_MELODY },
      { instrument: INSTRUMENTS.pad, bars: SUNRISE_CHORDS },
    ],
    mastering: { reverbGain: 0.2, driveDb: 8 },
  },
  marimbaHop: {
    stepSeconds: 0.115,
    tracks: [{ instrument: INSTRUMENTS.marimba, bars: MARIMBA_BARS }],
    mastering: { reverbGain: 0.15, driveDb: 11 },
  },
  morningBirds: {
    stepSeconds: 0.085,
    tracks: [
      { instrument: INSTRUMENTS.whistle, bars: repeatBars(3, HIGH_BIRDSONG) },
      { instrument: INSTRUMENTS.whistle, bars: repeatBars(3, LOW_BIRDSONG) },
    ],
    mastering: { reverbGain: 0.15, driveDb: 3 },
  },
  bugleCall: {
    stepSeconds: 0.115,
    tracks: [
      {
        instrument: INSTRUMENTS.bugle,
        bars: [...REVEILLE_REFRAIN, ...REVEILLE_BRIDGE, ...REVEILLE_REFRAIN],
      },
    ],
    mastering: { reverbGain: 0.25, driveDb: 5 },
  },
};
