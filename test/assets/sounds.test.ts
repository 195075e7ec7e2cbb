import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { SOUNDS } from '../../src/models/Sound';
import {
  getPeakDb,
  getRmsDb,
  getSpectrum,
  readWav,
  sliceSamples,
  sumValues,
} from './audioAnalysis';

const SOUND_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');
const PCM_FORMAT = 1;

const files = Object.values(SOUNDS).map(({ fileName }) => {
  const filePath = path.join(SOUND_DIRECTORY, fileName);
  const audio = readWav(filePath);
  return { fileName, filePath, audio, spectrum: getSpectrum(audio) };
});

describe('the sound directory', () => {
  it('holds exactly the files that the app lists', () => {
    const expectedNames = files.map(({ fileName }) => fileName);

    expect(readdirSync(SOUND_DIRECTORY).sort()).toEqual(expectedNames.sort());
  });

  it('stays within 5 MB', () => {
    const byteCounts = files.map(({ filePath }) => statSync(filePath).size);

    expect(sumValues(byteCounts)).toBeLessThanOrEqual(5_000_000);
  });
});

describe.each(files)('$fileName', ({ fileName, audio, spectrum }) => {
  it('is 16-bit mono PCM', () => {
    expect(audio.format).toMatchObject({
      audioFormat: PCM_FORMAT,
      bitsPerSample: 16,
      numChannels: 1,
    });
  });

  it('fills most of the 30 s that an iOS notification sound may last', () => {
    expect(audio.durationSeconds).toBeGreaterThanOrEqual(20);
    expect(audio.durationSeconds).toBeLessThanOrEqual(29);
  });

  it('is loud', () => {
    expect(getRmsDb(audio.samples)).toBeGreaterThan(-13);
  });

  it('does not clip', () => {
    expect(getPeakDb(audio.samples)).toBeLessThan(-1);
  });

  it('has its energy between 700 and 4000 Hz, where phone speakers are loud', () => {
    const band = spectrum.filter(
      ({ frequencyHz }) => frequencyHz >= 700 && frequencyHz <= 4000,
    );

    expect(sumValues(band.map(({ fraction }) => fraction))).toBeGreaterThan(
      0.9,
    );
  });

  it('is silent on both sides of the loop point', () => {
    const samples = [...audio.samples.slice(-16), ...audio.samples.slice(0, 4)];

    expect(getPeakDb(samples)).toBeLessThan(-55);
  });

  it('shares less than two thirds of its spectrum with any other sound', () => {
    const overlaps = files
      .filter(other => other.fileName !== fileName)
      .map(other =>
        sumValues(
          spectrum.map(({ fraction }, bin) =>
            Math.min(fraction, other.spectrum[bin].fraction),
          ),
        ),
      );

    expect(Math.max(...overlaps)).toBeLessThan(2 / 3);
  });
});

describe('the rising loop', () => {
  const audio = readWav(path.join(SOUND_DIRECTORY, SOUNDS.risingLoop.fileName));

  it('is audible in its first second', () => {
    expect(getRmsDb(sliceSamples(audio, 0, 1))).toBeGreaterThan(-18);
  });

  it('ends at least 6 dB louder than it starts', () => {
    const startDb = getRmsDb(sliceSamples(audio, 0, 3));
    const endDb = getRmsDb(sliceSamples(audio, -3));

    expect(endDb - startDb).toBeGreaterThanOrEqual(6);
  });
});
