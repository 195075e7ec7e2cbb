import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readText, REPOSITORY_ROOT } from './xcodeProject';

function generateSpecHeader() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'jump-wake-codegen-'));
  try {
    execFileSync(
      'npx',
      ['react-native', 'codegen', '--platform', 'ios', '--outputPath', outputDirectory],
      { cwd: REPOSITORY_ROOT, stdio: 'pipe' },
    );
    const headerPath = 'build/generated/ios/ReactCodegen/JumpWakeSpec/JumpWakeSpec.h';
    return readFileSync(path.join(outputDirectory, headerPath), 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function getMethodSignatures(source: string) {
  const signatures = source.match(/^- \([^;{]+/gm) ?? [];
  return signatures.map(signature => signature.replace(/\s+/g, ' ').trim());
}

describe('RCTSystemAlarm', () => {
  it('implements each method of the generated protocol with its exact signature', () => {
    const [protocol] = generateSpecHeader().match(/@protocol NativeSystemAlarmSpec.+?@end/s)!;
    const expectedSignatures = getMethodSignatures(protocol);

    const [, implementation] = readText('ios/JumpWake/SystemAlarm/RCTSystemAlarm.mm').split(
      '#pragma mark - NativeSystemAlarmSpec',
    );

    expect(getMethodSignatures(implementation)).toEqual(expectedSignatures);
  });
});
