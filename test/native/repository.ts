import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export function resolvePath(...segments: string[]) {
  return path.resolve(REPOSITORY_ROOT, ...segments);
}

export function readText(filePath: string) {
  return readFileSync(resolvePath(filePath), 'utf8');
}

/** Searches recursively and returns paths that start with `directory`. */
export function listFiles(directory: string, pattern: RegExp) {
  return readdirSync(resolvePath(directory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(fileName => pattern.test(fileName))
    .map(fileName => path.join(directory, fileName));
}
