import { normalizeText } from '../text/normalizeText';

const ASCII_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ħ: 'h',
  ə: 'e',
};

/** Lower-case ASCII words, as in the dataset's `nameKeys` and `townKeys`. */
export function toSearchKey(text: string): string {
  return normalizeText(text)
    .replace(/[.'‘’ʻʼ`]/g, '')
    .replace(/[ßæœøłđðıħə]/g, letter => ASCII_LETTERS[letter] ?? letter)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}
