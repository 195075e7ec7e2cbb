import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  statSync,
} from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

const OUTPUT_DIRECTORY = 'build';
const MAX_BUNDLE_BYTES = 5_000_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'tools'];
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runReactNative(...args: string[]): string {
  return execFileSync('react-native', args, { encoding: 'utf8' });
}

function checkAutolinking(): void {
  const config: { dependencies: Record<string, unknown> } = JSON.parse(
    runReactNative('config'),
  );
  const unlinkedNames = Object.keys(dependencies).filter(
    name =>
      existsSync(`node_modules/${name}/android`) &&
      !(name in config.dependencies),
  );
  assert.deepEqual(
    unlinkedNames,
    [],
    `Autolinking omits ${unlinkedNames.join(', ')}`,
  );
  console.log(
    `Autolinking: ${Object.keys(config.dependencies).length} native packages`,
  );
}

function checkCodegen(platform: Platform): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform, 'codegen');
  runReactNative('codegen', '--platform', platform, '--outputPath', outputPath);
  const filePaths = readdirSync(outputPath, {
    encoding: 'utf8',
    recursive: true,
  });
  assert(
    filePaths.some(filePath => filePath.endsWith('JumpWakeSpec.h')),
    `Codegen wrote no JumpWakeSpec.h to ${outputPath}`,
  );
  console.log(`Codegen (${platform}): generated`);
}

function checkBundle(platform: Platform): void {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  mkdirSync(directory, { recursive: true });
  runReactNative(
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=true',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${directory}`,
  );

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const modulePaths = sources.map(source => path.relative('.', source));
  assert(
    modulePaths.includes('index.js'),
    `${bundlePath}.map does not list index.js`,
  );
  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_DIRECTORIES.includes(modulePath.split(path.sep)[0]),
  );
  assert.deepEqual(
    developmentPaths,
    [],
    `${bundlePath} contains ${developmentPaths.join(', ')}`,
  );

  const { size } = statSync(bundlePath);
  assert(
    size <= MAX_BUNDLE_BYTES,
    `${bundlePath} has ${size} bytes, above the limit of ${MAX_BUNDLE_BYTES}`,
  );

  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  console.log(
    `Bundle (${platform}): ${size} bytes, no development code, compiled by hermesc`,
  );
}

checkAutolinking();
PLATFORMS.forEach(checkCodegen);
PLATFORMS.forEach(checkBundle);
