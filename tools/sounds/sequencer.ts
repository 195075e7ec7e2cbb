import type { Instrument } from './instruments';
import type { Tone } from './synthesis';

export interface Track {
  instrument: Instrument;
  /**
   * Space-separated steps. `C6` is a note, `C6+E6` a chord and `C6>E6` a glide;
   * `-` holds the previous step and `.` is a rest.
   */
  bars: string[];
}

const PITCH_CLASSES = 'C C# D D# E F F# G G# A A# B'.split(' ');
const A4 = { frequencyHz: 440, pitchIndex: 9, octave: 4 };

function parseFrequencyHz(note: string): number {
  const pitchIndex = PITCH_CLASSES.indexOf(note.slice(0, -1));
  const octave = Number(note.slice(-1));
  if (pitchIndex === -1 || Number.isNaN(octave)) {
    throw new Error(`note "${note}" is not a pitch class and an octave`);
  }
  const semitoneCount = (octave - A4.octave) * 12 + pitchIndex - A4.pitchIndex;
  return A4.frequencyHz * 2 ** (semitoneCount / 12);
}

function countHeldSteps(steps: string[], startIndex: number): number {
  let stepCount = 1;
  while (steps[startIndex + stepCount] === '-') {
    stepCount += 1;
  }
  return stepCount;
}

export function getSteps(track: Track): string[] {
  return track.bars.flatMap(bar => bar.split(' '));
}

export function sequenceTrack(track: Track, stepSeconds: number): Tone[] {
  return getSteps(track).flatMap((step, index, steps) => {
    if (step === '.' || step === '-') {
      return [];
    }
    return step.split('+').map(note => {
      const [frequencyHz, endFrequencyHz] = note
        .split('>')
        .map(parseFrequencyHz);
      return {
        ...track.instrument(countHeldSteps(steps, index) * stepSeconds),
        startSeconds: index * stepSeconds,
        frequencyHz,
        endFrequencyHz,
      };
    });
  });
}
