import {
  createJumpDetector,
  type JumpDetector,
} from '../../src/features/jump/services/jumpDetector';
import { DIFFICULTIES, type Difficulty } from '../../src/models/Task';
import { createFormulaDetector } from './formulaDetector';
import type { Recording } from './loadRecordings';
import { type Metric, METRICS, scoreRecording } from './metrics';

const TITLE_WIDTH = 38;
const VALUE_WIDTH = 24;

function formatRow(
  title: string,
  formulaCell: string,
  detectorCell: string,
): string {
  return (
    title.padEnd(TITLE_WIDTH) + formulaCell.padEnd(VALUE_WIDTH) + detectorCell
  );
}

function formatCell(
  metric: Metric,
  recordings: Recording[],
  createDetector: (difficulty: Difficulty) => JumpDetector,
): string {
  const includedRecordings = recordings.filter(metric.includesRecording);
  if (includedRecordings.length === 0) {
    return 'no recordings';
  }
  return DIFFICULTIES.map(difficulty => {
    const scores = includedRecordings.map(recording =>
      scoreRecording(recording, createDetector(difficulty)),
    );
    return Number(metric.computeValue(scores).toFixed(1));
  }).join(' / ');
}

/** Returns a table of every metric, for the formula alone and for the app's detector. */
export function formatReport(recordings: Recording[]): string {
  return [
    formatRow('Forgiving / Balanced / Strict', 'Formula alone', 'Jump Wake'),
    ...METRICS.map(metric =>
      formatRow(
        metric.title,
        formatCell(metric, recordings, createFormulaDetector),
        formatCell(metric, recordings, createJumpDetector),
      ),
    ),
  ].join('\n');
}
