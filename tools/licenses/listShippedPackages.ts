import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import type { ModuleInfo } from 'license-checker-rseidelsohn';
import { buildGraph, loadConfig } from 'metro';

import { dependencies } from '../../package.json';

const PLATFORMS = ['android', 'ios'];
/** Metro prepends these to a bundle, outside its module graph. */
const PRELUDE_PACKAGES = ['@react-native/js-polyfills', 'metro-runtime'];
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules[/\\](@[^/\\]+[/\\])?[^/\\]+/;

/** Production dependencies also include build tools, so the bundles decide what ships. */
async function listBundledDirectories(projectRoot: string): Promise<string[]> {
  const config = await loadConfig({ cwd: projectRoot });
  const entries = [path.join(projectRoot, 'index.js')];
  const modulePaths: string[] = [];
  for (const platform of PLATFORMS) {
    const graph = await buildGraph(config, { entries, platform });
    modulePaths.push(...graph.dependencies.keys());
  }
  return modulePaths.flatMap(
    modulePath => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? [],
  );
}

function readPackageId(packageDirectory: string): string {
  const manifestPath = path.join(packageDirectory, 'package.json');
  const { name, version } = JSON.parse(readFileSync(manifestPath, 'utf8'));
  return `${name}@${version}`;
}

/** Returns the packages in a release bundle, and the direct dependencies for their native code. */
export async function listShippedPackages(
  projectRoot: string,
): Promise<ModuleInfo[]> {
  const shippedDirectories = new Set([
    ...(await listBundledDirectories(projectRoot)),
    ...[...Object.keys(dependencies), ...PRELUDE_PACKAGES].map(name =>
      path.join(projectRoot, 'node_modules', name),
    ),
  ]);
  // The package is an ES module.
  const { init } = await import('license-checker-rseidelsohn');
  const installedPackages = await promisify(init)({
    start: projectRoot,
    customFormat: { name: '' },
  });
  return [...shippedDirectories].map(readPackageId).map(packageId => {
    if (!(packageId in installedPackages)) {
      throw new Error(`No license information for ${packageId}`);
    }
    return installedPackages[packageId];
  });
}
