import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import * as z from 'zod/mini';

import { getFrameQuality } from '../../src/core/photo/frameQuality';
import type { RawPixels } from '../../src/core/photo/pixels';
import { isMatch, MATCH_THRESHOLD } from '../../src/core/photo/similarity';
import { loadFeatureExtractor } from './loadFeatureExtractor';
import { readPixels } from './readPixels';
import {
  type Scene,
  sceneSchema,
  scorePairs,
  type VectorsByFile,
} from './scorePairs';

const USAGE = 'Usage: npm run evaluate:photo -- DIRECTORY [--json]';
const IMAGE_EXTENSION = /\.(jpe?g|png|webp)$/i;

type FramesByFile = ReadonlyMap<string, RawPixels>;

async function readFrames(directory: string): Promise<FramesByFile> {
  const files = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(file => IMAGE_EXTENSION.test(file))
    .map(file => file.replaceAll(path.sep, '/'))
    .sort();
  if (files.length === 0) {
    throw new Error(`${directory} contains no JPEG, PNG or WebP image`);
  }
  const frames = new Map<string, RawPixels>();
  for (const file of files) {
    frames.set(file, await readPixels(path.join(directory, file)));
  }
  return frames;
}

/** Returns no scenes if `directory` has no manifest, or its manifest has no `scenes`. */
function readScenes(directory: string): Scene[] {
  const manifestPath = path.join(directory, 'manifest.json');
  if (!existsSync(manifestPath)) {
    return [];
  }
  const { scenes = [] } = JSON.parse(readFileSync(manifestPath, 'utf8'));
  const result = z.array(sceneSchema).safeParse(scenes);
  if (!result.success) {
    throw new Error(
      `Invalid scenes in ${manifestPath}:\n${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

async function extractVectors(frames: FramesByFile): Promise<VectorsByFile> {
  const extractor = await loadFeatureExtractor();
  const vectors = new Map<string, number[]>();
  for (const [file, pixels] of frames) {
    vectors.set(file, await extractor.extractFeatures(pixels));
  }
  return vectors;
}

function printRefusedFrames(frames: FramesByFile): void {
  for (const role of ['reference', 'capture'] as const) {
    const refusals = [...frames]
      .map(([file, pixels]) => ({
        file,
        quality: getFrameQuality(pixels, role),
      }))
      .filter(({ quality }) => quality !== 'usable');
    console.log(
      `Frames refused as a ${role}: ${refusals.length} of ${frames.size}`,
    );
    for (const { file, quality } of refusals) {
      console.log(`  ${file}: ${quality}`);
    }
  }
}

function printAcceptance(label: string, similarities: number[]): void {
  const pairCount = similarities.length;
  if (pairCount === 0) {
    return;
  }
  const acceptedCount = similarities.filter(isMatch).length;
  const percent = ((100 * acceptedCount) / pairCount).toFixed(2);
  const sorted = [...similarities].sort((first, second) => first - second);
  const [minimum, median, maximum] = [0, 0.5, 1].map(quantile =>
    sorted[Math.round(quantile * (pairCount - 1))].toFixed(3),
  );
  console.log(
    `${label} accepted at cosine ${MATCH_THRESHOLD}: ${acceptedCount} of ${pairCount} (${percent}%)`,
  );
  console.log(`  minimum ${minimum}, median ${median}, maximum ${maximum}`);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const [directory] = positionals;
  const frames = await readFrames(directory);

  if (values.json) {
    const vectors = await extractVectors(frames);
    console.log(JSON.stringify(Object.fromEntries(vectors)));
    return;
  }

  const scenes = readScenes(directory);
  printRefusedFrames(frames);
  if (scenes.length > 0) {
    const similarities = scorePairs(scenes, await extractVectors(frames));
    printAcceptance('Retakes', similarities.retakes);
    printAcceptance('Other scenes', similarities.otherScenes);
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
