import type { LicenseCatalog } from '../../src/features/settings/services/LicenseCatalog';

export interface Attribution {
  name: string;
  /** An SPDX expression. */
  license: string;
  /** The full license, copyright lines included. */
  text: string;
  /** The contents of a NOTICE file. */
  notice?: string;
}

/** A notice in any other form stays in the license text, so none is lost. */
const COPYRIGHT_LINE_PATTERN = /^[ \t]*Copyright +(\(c\)|©|\d{4}).*$/gim;
const MIT_TITLE_PATTERN = /^[ \t#(]*(The )?MIT Licen[cs]e( \(MIT)?\)?[ \t]*$/im;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function unwrapParagraphs(text: string): string {
  return text
    .split(/\n\s*\n/)
    .map(collapseWhitespace)
    .filter(Boolean)
    .join('\n\n');
}

/** Removes what differs between copies of one license: holders, title and line wrapping. */
export function extractTerms(text: string): string {
  return unwrapParagraphs(
    text.replace(COPYRIGHT_LINE_PATTERN, '').replace(MIT_TITLE_PATTERN, ''),
  );
}

/** Sorts `attributions` by name and stores each distinct license text once. */
export function createCatalog(attributions: Attribution[]): LicenseCatalog {
  // Two installed versions of a package usually have the same attribution.
  const uniqueAttributions = new Map(
    attributions.map(item => [`${item.name.toLowerCase()} ${item.text}`, item]),
  );
  const sortedAttributions = [...uniqueAttributions]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, attribution]) => attribution);
  const texts = [
    ...new Set(sortedAttributions.map(({ text }) => extractTerms(text))),
  ];

  return {
    entries: sortedAttributions.map(({ name, license, text, notice }) => ({
      name,
      license,
      copyrights: (text.match(COPYRIGHT_LINE_PATTERN) ?? []).map(
        collapseWhitespace,
      ),
      notice: notice && unwrapParagraphs(notice),
      textIndex: texts.indexOf(extractTerms(text)),
    })),
    texts,
  };
}
