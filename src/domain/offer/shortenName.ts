const SUFFIX_LENGTH = 7;
const LEADING_PARTIAL_WORD = /^\S*\s/;
/** A short last word, or else the last character. */
const TRAILING_PARTIAL_WORD = /\s+\S{0,9}$|.$/u;

/**
 * Elides the middle, because similar offers differ at the end, as in "(copy)" or "London".
 * Android's `ellipsizeMode="middle"` works on one line only.
 */
export function shortenName(name: string, maxLength: number): string {
  const characters = Array.from(name);
  if (characters.length <= maxLength) return name;
  const prefix = characters.slice(0, maxLength - SUFFIX_LENGTH).join('');
  const suffix = characters.slice(-SUFFIX_LENGTH).join('');
  return `${prefix.replace(TRAILING_PARTIAL_WORD, '')}… ${suffix.replace(LEADING_PARTIAL_WORD, '')}`;
}
