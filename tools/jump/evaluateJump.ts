import { parseArgs } from 'node:util';

import { formatReport } from './formatReport';
import { loadRecordings } from './loadRecordings';

const USAGE = `Usage: npm run evaluate:jump -- DIRECTORY
DIRECTORY holds manifest.json and the CSV files that it lists; see docs/jump-detection.md.`;

try {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error(`Expected one DIRECTORY, received ${positionals.length}.`);
  }
  console.log(formatReport(loadRecordings(positionals[0])));
} catch (error) {
  console.error(`${(error as Error).message}\n\n${USAGE}`);
  process.exitCode = 1;
}
