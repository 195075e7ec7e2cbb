import { getFadeGain, getSampleCount } from './synthesis';

export interface Mastering {
  /** Level of the room reflections; 0 is dry. */
  reverbGain: number;
  /** How far the highest peak is driven into the limiter. */
  driveDb: number;
  /** The level starts this far below its final value. */
  crescendoDb?: number;
}

/** Leaves headroom for the peaks that appear when the phone resamples. */
const CEILING_DB = -2;
const REFLECTION_DELAYS_SECONDS = [0.023, 0.041, 0.067, 0.097, 0.139, 0.191];
const REFLECTION_DECAY_SECONDS = 0.12;
const LIMITER_ATTACK_SECONDS = 0.005;
const LIMITER_RELEASE_SECONDS = 0.1;
const FADE_IN_SECONDS = 0.005;
const FADE_OUT_SECONDS = 0.08;

function convertDbToGain(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

function addReverb(samples: Float64Array, reverbGain: number): Float64Array {
  const output = samples.slice();
  for (const delaySeconds of REFLECTION_DELAYS_SECONDS) {
    const offset = getSampleCount(delaySeconds);
    const gain =
      reverbGain * Math.exp(-delaySeconds / REFLECTION_DECAY_SECONDS);
    for (let index = offset; index < samples.length; index += 1) {
      output[index] += gain * samples[index - offset];
    }
  }
  return output;
}

function normalizePeak(samples: Float64Array, peakDb: number): Float64Array {
  const peak = samples.reduce(
    (max, value) => Math.max(max, Math.abs(value)),
    0,
  );
  const gain = convertDbToGain(peakDb) / peak;
  return samples.map(value => value * gain);
}

/** A look-ahead limiter at full scale. Clipping would add aliased harmonics. */
function limitPeaks(samples: Float64Array): Float64Array {
  const gains = samples.map(value => Math.min(1, 1 / Math.abs(value)));
  const releaseFactor = 1 + 1 / getSampleCount(LIMITER_RELEASE_SECONDS);
  const attackFactor = 1 + 1 / getSampleCount(LIMITER_ATTACK_SECONDS);
  for (let index = 1; index < gains.length; index += 1) {
    gains[index] = Math.min(gains[index], gains[index - 1] * releaseFactor);
  }
  for (let index = gains.length - 2; index >= 0; index -= 1) {
    gains[index] = Math.min(gains[index], gains[index + 1] * attackFactor);
  }
  return samples.map((value, index) => value * gains[index]);
}

function applyCrescendo(
  samples: Float64Array,
  crescendoDb: number,
): Float64Array {
  return samples.map(
    (value, index) =>
      value * convertDbToGain(crescendoDb * (index / samples.length - 1)),
  );
}

/** Silent ends loop without a click, even in a player that is not gapless. */
function fadeEnds(samples: Float64Array): Float64Array {
  const lastIndex = samples.length - 1;
  return samples.map(
    (value, index) =>
      value *
      getFadeGain(index / getSampleCount(FADE_IN_SECONDS)) *
      getFadeGain((lastIndex - index) / getSampleCount(FADE_OUT_SECONDS)),
  );
}

export function masterSamples(
  samples: Float64Array,
  { reverbGain, driveDb, crescendoDb = 0 }: Mastering,
): Float64Array {
  const driven = normalizePeak(addReverb(samples, reverbGain), driveDb);
  const shaped = fadeEnds(applyCrescendo(limitPeaks(driven), crescendoDb));
  return normalizePeak(shaped, CEILING_DB);
}
