import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts user-perceived characters, so that an emoji sequence is one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Keeps the first `maxLength` user-perceived characters. */
export function truncateText(text: string, maxLength: number): string {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === maxLength) {
      break;
    }
    characters.push(character);
  }
  return characters.join('');
}

/** The stored form of a label or hint: one trimmed line within its limit. */
export function normalizeText(text: string, maxLength: number): string {
  const line = text.replace(/[\r\n\t]+/g, ' ').trim();
  return truncateText(line, maxLength).trimEnd();
}
