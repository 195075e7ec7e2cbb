import type { Tone } from './synthesis';

/** Returns the timbre of a note that is held for `heldSeconds`. */
export type Instrument = (
  heldSeconds: number,
) => Omit<Tone, 'startSeconds' | 'frequencyHz' | 'endFrequencyHz'>;

const BRASS_HARMONIC_GAINS = [0.3, 0.85, 1, 0.8, 0.55, 0.36, 0.22, 0.13, 0.07];

export const INSTRUMENTS = {
  pluck: () => ({
    durationSeconds: 0.5,
    attackSeconds: 0.005,
    releaseSeconds: 0.2,
    partials: [
      { ratio: 1, gain: 1, decaySeconds: 0.2 },
      { ratio: 2, gain: 0.4, decaySeconds: 0.12 },
      { ratio: 3, gain: 0.25, decaySeconds: 0.07 },
      { ratio: 4, gain: 0.1, decaySeconds: 0.04 },
    ],
  }),

  buzzer: heldSeconds => ({
    durationSeconds: heldSeconds * 0.7,
    attackSeconds: 0.004,
    releaseSeconds: 0.008,
    partials: [
      { ratio: 0.5, gain: 0.2 },
      { ratio: 1, gain: 1 },
      { ratio: 3, gain: 0.15 },
    ],
  }),

  // A steel dome has inharmonic modes, in close pairs that beat.
  bell: () => ({
    durationSeconds: 0.65,
    attackSeconds: 0.001,
    releaseSeconds: 0.3,
    partials: [
      { ratio: 1, gain: 0.7, decaySeconds: 0.25 },
      { ratio: 1.006, gain: 0.5, decaySeconds: 0.2 },
      { ratio: 1.83, gain: 0.4, decaySeconds: 0.06 },
      { ratio: 2.32, gain: 0.6, decaySeconds: 0.14 },
      { ratio: 2.335, gain: 0.35, decaySeconds: 0.12 },
      { ratio: 3.1, gain: 0.5, decaySeconds: 0.008 },
      { ratio: 4.25, gain: 0.3, decaySeconds: 0.05 },
    ],
  }),

  chime: () => ({
    durationSeconds: 1.4,
    attackSeconds: 0.004,
    releaseSeconds: 0.6,
    partials: [
      { ratio: 1, gain: 1, decaySeconds: 0.45 },
      { ratio: 1.003, gain: 0.2, decaySeconds: 0.6 },
      { ratio: 2, gain: 0.35, decaySeconds: 0.25 },
      { ratio: 2.76, gain: 0.18, decaySeconds: 0.08 },
    ],
  }),

  pad: heldSeconds => ({
    durationSeconds: heldSeconds,
    attackSeconds: 0.4,
    releaseSeconds: 0.4,
    partials: [
      { ratio: 1, gain: 0.12 },
      { ratio: 1.004, gain: 0.04 },
      { ratio: 2, gain: 0.03 },
    ],
  }),

  // A marimba bar is tuned so that its first overtone is two octaves up.
  marimba: () => ({
    durationSeconds: 0.4,
    attackSeconds: 0.002,
    releaseSeconds: 0.15,
    partials: [
      { ratio: 1, gain: 1, decaySeconds: 0.11 },
      { ratio: 2.4, gain: 0.25, decaySeconds: 0.006 },
      { ratio: 4, gain: 0.5, decaySeconds: 0.03 },
      { ratio: 9.2, gain: 0.15, decaySeconds: 0.008 },
    ],
  }),

  whistle: heldSeconds => ({
    durationSeconds: heldSeconds * 0.85,
    attackSeconds: heldSeconds * 0.15,
    releaseSeconds: heldSeconds * 0.25,
    partials: [
      { ratio: 1, gain: 1 },
      { ratio: 1.012, gain: 0.15 },
      { ratio: 2, gain: 0.06 },
    ],
  }),

  // Brass brightens as a note starts: each harmonic enters after the one below.
  bugle: heldSeconds => ({
    durationSeconds: heldSeconds * 0.88,
    attackSeconds: 0.012,
    releaseSeconds: 0.03,
    partials: BRASS_HARMONIC_GAINS.map((gain, index) => ({
      ratio: index + 1,
      gain,
      attackSeconds: 0.012 + index * 0.005,
      decaySeconds: 3 / (index + 1),
    })),
  }),
} satisfies Record<string, Instrument>;
