import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { WaveFile } from 'wavefile';

import { SOUNDS } from '../../src/models/Sound';
import { masterSamples } from './mastering';
import { type Score, SCORES } from './scores';
import { getSteps, sequenceTrack } from './sequencer';
import { renderTones, SAMPLE_RATE_HZ } from './synthesis';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets/sounds');
const CHANNEL_COUNT = 1;
const MAX_INT16 = 32_767;

function renderScore({ stepSeconds, tracks, mastering }: Score): Float64Array {
  const tones = tracks.flatMap(track => sequenceTrack(track, stepSeconds));
  const durationSeconds = getSteps(tracks[0]).length * stepSeconds;
  return masterSamples(renderTones(tones, durationSeconds), mastering);
}

function encodeWav(samples: Float64Array): Uint8Array {
  const file = new WaveFile();
  const pcm = Int16Array.from(samples, value => Math.round(value * MAX_INT16));
  file.fromScratch(CHANNEL_COUNT, SAMPLE_RATE_HZ, '16', pcm);
  return file.toBuffer();
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const { id, fileName } of Object.values(SOUNDS)) {
  const wav = encodeWav(renderScore(SCORES[id]));
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), wav);
  console.log(`${fileName}: ${wav.length} bytes`);
}
