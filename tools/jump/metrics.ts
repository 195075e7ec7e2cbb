import type { JumpDetector } from '../../src/features/jump/services/jumpDetector';
import type { Recording } from './loadRecordings';

const MAX_LABEL_LEAD_MS = 600;
const MAX_LABEL_LAG_MS = 40;
const MS_PER_MINUTE = 60_000;

export interface RecordingScore {
  durationMs: number;
  labelCount: number;
  jumpCount: number;
  matchCount: number;
}

export interface Metric {
  title: string;
  includesRecording(recording: Recording): boolean;
  /** Takes at least one score. */
  computeValue(scores: RecordingScore[]): number;
}

/** Matches each counted jump to the latest labelled flight centre near it, one to one. */
export function scoreRecording(
  { samples, flightCentresMs }: Recording,
  detector: JumpDetector,
): RecordingScore {
  const jumps = samples.filter(
    sample => detector.processSample(sample) === 'jump',
  );
  const matchedCentresMs = jumps.flatMap(({ timestampMs }) => {
    const candidatesMs = flightCentresMs.filter(
      centreMs =>
        centreMs >= timestampMs - MAX_LABEL_LEAD_MS &&
        centreMs <= timestampMs + MAX_LABEL_LAG_MS,
    );
    return candidatesMs.length > 0 ? [Math.max(...candidatesMs)] : [];
  });
  return {
    durationMs:
      samples[samples.length - 1].timestampMs - samples[0].timestampMs,
    labelCount: flightCentresMs.length,
    jumpCount: jumps.length,
    matchCount: new Set(matchedCentresMs).size,
  };
}

function sumField(
  scores: RecordingScore[],
  field: keyof RecordingScore,
): number {
  return scores.reduce((total, score) => total + score[field], 0);
}

function computeRecallPercent(scores: RecordingScore[]): number {
  return (
    (100 * sumField(scores, 'matchCount')) / sumField(scores, 'labelCount')
  );
}

function computeJumpsPerMinute(scores: RecordingScore[]): number {
  return (
    (MS_PER_MINUTE * sumField(scores, 'jumpCount')) /
    sumField(scores, 'durationMs')
  );
}

export const METRICS: readonly Metric[] = [
  {
    title: 'Hand-held recall, %',
    includesRecording: ({ motionClass, isHandHeld }) =>
      motionClass === 'jump' && isHandHeld,
    computeValue: computeRecallPercent,
  },
  {
    title: 'Shakes counted per minute',
    includesRecording: ({ motionClass }) => motionClass === 'shake',
    computeValue: computeJumpsPerMinute,
  },
  {
    title: 'Pumps counted per minute',
    includesRecording: ({ motionClass }) => motionClass === 'pump',
    computeValue: computeJumpsPerMinute,
  },
  {
    title: 'Steps counted per minute of walking',
    includesRecording: ({ motionClass }) => motionClass === 'walk',
    computeValue: computeJumpsPerMinute,
  },
  {
    title: 'Other motion counted per minute',
    includesRecording: ({ motionClass }) => motionClass === 'other',
    computeValue: computeJumpsPerMinute,
  },
  {
    title: 'Recall in a pocket or elsewhere, %',
    includesRecording: ({ motionClass, isHandHeld }) =>
      motionClass === 'jump' && !isHandHeld,
    computeValue: computeRecallPercent,
  },
  {
    title: 'Unmatched counts in jump recordings',
    includesRecording: ({ motionClass }) => motionClass === 'jump',
    computeValue: scores =>
      sumField(scores, 'jumpCount') - sumField(scores, 'matchCount'),
  },
];
