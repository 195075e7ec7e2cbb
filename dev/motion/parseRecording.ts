import Papa from 'papaparse';

import type { AccelerometerSample } from '../../src/models/AccelerometerSample';

const COLUMN_NAMES = ['timestamp_ms', 'x', 'y', 'z'] as const;

type ColumnName = (typeof COLUMN_NAMES)[number];
type Row = Partial<Record<ColumnName, string>>;

function readNumber(row: Row, rowIndex: number, column: ColumnName): number {
  const text = row[column]?.trim() ?? '';
  const value = Number(text);
  if (text === '' || !Number.isFinite(value)) {
    throw new Error(
      `Data row ${rowIndex + 1}: ${column} is "${text}"; expected a number such as -0.98.`,
    );
  }
  return value;
}

/** Parses CSV text with the columns timestamp_ms, x, y and z (in g, gravity included). */
export function parseRecording(csvText: string): AccelerometerSample[] {
  const normalizedText = csvText.replace(/\r\n?/g, '\n');
  const { data, errors, meta } = Papa.parse<Row>(normalizedText, {
    header: true,
    comments: '#',
    skipEmptyLines: 'greedy',
    transformHeader: header => header.trim().toLowerCase(),
  });

  const missingColumns = COLUMN_NAMES.filter(
    column => !meta.fields?.includes(column),
  );
  if (missingColumns.length > 0) {
    throw new Error(
      `The first row must name the columns ${COLUMN_NAMES.join(', ')}; missing: ${missingColumns.join(', ')}.`,
    );
  }
  const [firstError] = errors;
  if (firstError) {
    throw new Error(
      `Data row ${(firstError.row ?? 0) + 1}: ${firstError.message}.`,
    );
  }
  if (data.length === 0) {
    throw new Error('The recording has no data rows.');
  }

  return data.map((row, rowIndex) => ({
    timestampMs: readNumber(row, rowIndex, 'timestamp_ms'),
    x: readNumber(row, rowIndex, 'x'),
    y: readNumber(row, rowIndex, 'y'),
    z: readNumber(row, rowIndex, 'z'),
  }));
}
