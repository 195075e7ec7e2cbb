import { listFiles, readText } from '../repository';

export const MAIN_DIRECTORY = 'android/app/src/main';

export const NAMESPACE = readText('android/app/build.gradle').match(
  /namespace = "(.+)"/,
)![1];

export const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/${NAMESPACE.replaceAll('.', '/')}`;

/** Returns the concatenated text of the main source set's files that match `pattern`. */
export function readSources(pattern: RegExp) {
  return listFiles(MAIN_DIRECTORY, pattern).map(readText).join('\n');
}

/** Returns the capture groups of each match. */
export function findCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match.slice(1));
}
