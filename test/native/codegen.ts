import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listFiles, readText, REPOSITORY_ROOT } from './repository';

/** Runs React Native's codegen and returns the text of the generated `fileName`. */
export function generateSpecFile(
  platform: 'android' | 'ios',
  fileName: string,
) {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), 'jump-wake-codegen-'),
  );
  try {
    execFileSync(
      'npx',
      [
        'react-native',
        'codegen',
        '--platform',
        platform,
        '--outputPath',
        outputDirectory,
      ],
      { cwd: REPOSITORY_ROOT, stdio: 'pipe' },
    );
    const [filePath] = listFiles(outputDirectory, new RegExp(`${fileName}$`));
    return readText(filePath);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
