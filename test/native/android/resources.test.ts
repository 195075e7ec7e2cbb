import path from 'node:path';

import { SOUNDS } from '../../../src/models/Sound';
import { listFiles } from '../repository';
import { findCaptures, MAIN_DIRECTORY, readSources } from './androidProject';

const xmlSources = readSources(/\.xml$/);

/** Returns `type/name` for each match of a pattern that captures both. */
function findResourceIds(text: string, pattern: RegExp) {
  return findCaptures(text, pattern).map(captures => captures.join('/'));
}

function getFileResourceId(filePath: string) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  return `${type}/${path.parse(filePath).name}`;
}

describe('resources', () => {
  it('defines each resource that Kotlin or XML refers to', () => {
    const definedIds = new Set([
      ...listFiles(`${MAIN_DIRECTORY}/res`, /\.(png|xml)$/).map(
        getFileResourceId,
      ),
      ...listFiles('assets/sounds', /\.wav$/).map(
        filePath => `raw/${path.parse(filePath).name}`,
      ),
      ...findResourceIds(xmlSources, /<(color|string|style) name="(\w+)"/g),
      ...findResourceIds(xmlSources, /@\+(id)\/(\w+)/g),
    ]);

    const referencedIds = [
      ...findResourceIds(readSources(/\.kt$/), /\bR\.([a-z]+)\.(\w+)/g),
      ...findResourceIds(xmlSources, /[">]@([a-z]+)\/(\w+)/g),
    ];

    expect(referencedIds).not.toEqual([]);
    expect(referencedIds.filter(id => !definedIds.has(id))).toEqual([]);
  });

  it.each(Object.values(SOUNDS))(
    'accepts $fileName as a raw resource name',
    ({ fileName }) => {
      expect(fileName).toMatch(/^[a-z][a-z0-9_]*\.wav$/);
    },
  );
});
