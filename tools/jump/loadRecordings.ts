import { readFileSync } from 'node:fs';
import path from 'node:path';

import { en } from 'zod/locales';
import * as z from 'zod/mini';

import { parseRecording } from '../../dev/motion/parseRecording';
import type { AccelerometerSample } from '../../src/models/AccelerometerSample';

const manifestEntrySchema = z.object({
  file: z.string(),
  class: z.enum(['jump', 'shake', 'pump', 'walk', 'other']),
  placement: z.string(),
  flight_centres_ms: z.array(z.number()),
});
const manifestSchema = z.array(manifestEntrySchema).check(z.minLength(1));

type ManifestEntry = z.infer<typeof manifestEntrySchema>;

export interface Recording {
  motionClass: ManifestEntry['class'];
  isHandHeld: boolean;
  flightCentresMs: number[];
  samples: AccelerometerSample[];
}

function parseManifest(jsonText: string): ManifestEntry[] {
  const result = manifestSchema.safeParse(JSON.parse(jsonText), {
    error: en().localeError,
  });
  if (!result.success) {
    throw new Error(z.prettifyError(result.error));
  }
  return result.data;
}

function parseFile<T>(filePath: string, parseText: (text: string) => T): T {
  try {
    return parseText(new TextDecoder().decode(readFileSync(filePath)));
  } catch (error) {
    throw new Error(`Cannot read ${filePath}: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

/** Loads every recording that `directory`/manifest.json lists. */
export function loadRecordings(directory: string): Recording[] {
  const manifest = parseFile(
    path.join(directory, 'manifest.json'),
    parseManifest,
  );
  return manifest.map(entry => ({
    motionClass: entry.class,
    isHandHeld: entry.placement === 'hand',
    flightCentresMs: entry.flight_centres_ms,
    samples: parseFile(path.join(directory, entry.file), parseRecording),
  }));
}
