export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
/** Catches typing errors without a request. The server makes the exact check. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/** Returns the trimmed, lower-case address, or null if `input` is not an address. */
export function parseEmail(input: string): string | null {
  const email = input.trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)
    ? email
    : null;
}

/**
 * Returns the digits of the field's new `text`. Digits that do not fit after
 * `previousCode` replace it, so that a pasted code never mixes with typed digits.
 */
export function parseCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isReplacement =
    digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  const startIndex = isReplacement ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + CODE_LENGTH);
}
