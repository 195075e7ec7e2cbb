/** Covers the range in which phone speakers are loud, at 32 kB a second. */
export const SAMPLE_RATE_HZ = 16_000;

/** Partials above this frequency would alias, so they are omitted. */
const MAX_FREQUENCY_HZ = SAMPLE_RATE_HZ * 0.46;

interface TonePartial {
  /** Frequency as a multiple of the fundamental. */
  ratio: number;
  gain: number;
  /** Time constant of the exponential decay. Without it the partial sustains. */
  decaySeconds?: number;
  /** Overrides the tone's attack. */
  attackSeconds?: number;
}

export interface Tone {
  startSeconds: number;
  durationSeconds: number;
  frequencyHz: number;
  /** The pitch glides linearly to this frequency. */
  endFrequencyHz?: number;
  attackSeconds: number;
  releaseSeconds: number;
  partials: TonePartial[];
}

export function getSampleCount(durationSeconds: number): number {
  return Math.round(durationSeconds * SAMPLE_RATE_HZ);
}

/** A raised-cosine ramp from 0 to 1 that stays at 1 once `progress` exceeds 1. */
export function getFadeGain(progress: number): number {
  return progress >= 1 ? 1 : (1 - Math.cos(Math.PI * progress)) / 2;
}

function addPartial(
  samples: Float64Array,
  tone: Tone,
  partial: TonePartial,
): void {
  const { durationSeconds, releaseSeconds } = tone;
  const { decaySeconds = Infinity, attackSeconds = tone.attackSeconds } =
    partial;
  const startHz = tone.frequencyHz * partial.ratio;
  const endHz = (tone.endFrequencyHz ?? tone.frequencyHz) * partial.ratio;
  if (Math.max(startHz, endHz) > MAX_FREQUENCY_HZ) {
    return;
  }

  const offset = getSampleCount(tone.startSeconds);
  const sampleCount = Math.min(
    getSampleCount(durationSeconds),
    samples.length - offset,
  );
  let phase = 0;
  for (let index = 0; index < sampleCount; index += 1) {
    const seconds = index / SAMPLE_RATE_HZ;
    const envelope =
      getFadeGain(seconds / attackSeconds) *
      Math.exp(-seconds / decaySeconds) *
      getFadeGain((durationSeconds - seconds) / releaseSeconds);
    samples[offset + index] += partial.gain * envelope * Math.sin(phase);

    const frequencyHz =
      startHz + ((endHz - startHz) * seconds) / durationSeconds;
    phase += (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  }
}

/** Additive synthesis: sums one sine wave for each partial of each tone. */
export function renderTones(
  tones: Tone[],
  durationSeconds: number,
): Float64Array {
  const samples = new Float64Array(getSampleCount(durationSeconds));
  for (const tone of tones) {
    for (const partial of tone.partials) {
      addPartial(samples, tone, partial);
    }
  }
  return samples;
}
