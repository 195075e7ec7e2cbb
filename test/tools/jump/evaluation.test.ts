import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  createJumpSamples,
  createRestSamples,
} from '../../../dev/motion/syntheticMotion';
import type { JumpDetector } from '../../../src/features/jump/services/jumpDetector';
import { formatReport } from '../../../tools/jump/formatReport';
import {
  loadRecordings,
  type Recording,
} from '../../../tools/jump/loadRecordings';
import { scoreRecording } from '../../../tools/jump/metrics';

function buildRecording(overrides: Partial<Recording> = {}): Recording {
  return {
    motionClass: 'jump',
    isHandHeld: true,
    flightCentresMs: [560],
    samples: createJumpSamples(),
    ...overrides,
  };
}

describe('scoreRecording', () => {
  it.each([
    [[940], 0],
    [[960], 1],
    [[1600], 1],
    [[1620], 0],
    [[1200, 1500], 1],
  ])(
    'matches jumps at %j ms to a flight at 1000 ms %d times',
    (jumpTimesMs, expectedCount) => {
      const recording = buildRecording({
        flightCentresMs: [1000],
        samples: createRestSamples(0, 2000),
      });
      const detector: JumpDetector = {
        processSample: ({ timestampMs }) =>
          jumpTimesMs.includes(timestampMs) ? 'jump' : null,
      };

      expect(scoreRecording(recording, detector).matchCount).toBe(
        expectedCount,
      );
    },
  );
});

describe('formatReport', () => {
  it('gives recall for both detectors at each difficulty', () => {
    const recordings = [
      buildRecording(),
      buildRecording({ samples: createRestSamples() }),
    ];

    expect(formatReport(recordings)).toMatch(
      /Hand-held recall, % +50 \/ 50 \/ 50 +50 \/ 50 \/ 50/,
    );
  });

  it('gives false counts per minute', () => {
    const samples = [
      ...createJumpSamples(),
      ...createRestSamples(1000, 29_000),
    ];

    const report = formatReport([
      buildRecording({ motionClass: 'pump', samples }),
    ]);

    expect(report).toMatch(/Pumps counted per minute +2 \/ 2 \/ 2/);
  });

  it('marks a class without recordings', () => {
    expect(formatReport([buildRecording()])).toMatch(
      /Shakes counted per minute +no recordings/,
    );
  });
});

describe('loadRecordings', () => {
  const entry = {
    file: 'a.csv',
    class: 'jump',
    placement: 'hand',
    flight_centres_ms: [560],
  };
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'jump-recordings-'));
  });

  afterEach(() => {
    rmSync(directory, { recursive: true });
  });

  function writeManifest(entries: object[]) {
    writeFileSync(
      path.join(directory, 'manifest.json'),
      JSON.stringify(entries),
    );
  }

  it('loads the listed recordings', () => {
    writeManifest([entry]);
    writeFileSync(path.join(directory, 'a.csv'), 'timestamp_ms,x,y,z\n0,0,0,1');

    expect(loadRecordings(directory)).toEqual([
      buildRecording({ samples: [{ timestampMs: 0, x: 0, y: 0, z: 1 }] }),
    ]);
  });

  it('names a missing manifest', () => {
    expect(() => loadRecordings(directory)).toThrow(
      /Cannot read .*manifest\.json/,
    );
  });

  it('names an invalid manifest field', () => {
    writeManifest([{ ...entry, class: 'dance' }]);

    expect(() => loadRecordings(directory)).toThrow('[0].class');
  });

  it('names a missing recording', () => {
    writeManifest([entry]);

    expect(() => loadRecordings(directory)).toThrow(/Cannot read .*a\.csv/);
  });
});
