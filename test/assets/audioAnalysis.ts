import { readFileSync } from 'node:fs';

import FFT from 'fft.js';
import { WaveFile } from 'wavefile';

const FRAME_SIZE = 1024;
const INT16_RANGE = 32_768;

interface WavFormat {
  audioFormat: number;
  numChannels: number;
  sampleRate: number;
  bitsPerSample: number;
}

type Audio = ReturnType<typeof readWav>;

export function sumValues(values: number[]) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function readWav(filePath: string) {
  const file = new WaveFile(readFileSync(filePath));
  const format = file.fmt as WavFormat;
  const samples = Array.from(file.getSamples(), value => value / INT16_RANGE);
  return {
    format,
    samples,
    durationSeconds: samples.length / format.sampleRate,
  };
}

/** A negative time counts from the end. */
export function sliceSamples(
  { format, samples }: Audio,
  startSeconds: number,
  endSeconds = Infinity,
) {
  return samples.slice(
    startSeconds * format.sampleRate,
    endSeconds * format.sampleRate,
  );
}

export function getRmsDb(samples: number[]) {
  return (
    10 *
    Math.log10(sumValues(samples.map(value => value * value)) / samples.length)
  );
}

export function getPeakDb(samples: number[]) {
  return (
    20 *
    Math.log10(
      samples
        .map(Math.abs)
        .reduce((peak, value) => (value > peak ? value : peak)),
    )
  );
}

/** Returns each frequency bin's fraction of the total energy. */
export function getSpectrum({ format, samples }: Audio) {
  const fft = new FFT(FRAME_SIZE);
  const output = fft.createComplexArray();
  const energies = new Array<number>(FRAME_SIZE / 2).fill(0);
  for (let end = FRAME_SIZE; end <= samples.length; end += FRAME_SIZE) {
    fft.realTransform(output, samples.slice(end - FRAME_SIZE, end));
    for (const bin of energies.keys()) {
      energies[bin] += output[2 * bin] ** 2 + output[2 * bin + 1] ** 2;
    }
  }
  const totalEnergy = sumValues(energies);
  return energies.map((energy, bin) => ({
    frequencyHz: (bin * format.sampleRate) / FRAME_SIZE,
    fraction: energy / totalEnergy,
  }));
}
