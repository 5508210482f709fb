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
const GERMAN_UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };
const ABBREVIATIONS = [
  ['saint', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
] as const;

/** The app derives the same key from a query; its tests search for every city by name. */
export function toSearchKey(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'‘’ʻʼ`]/g, '')
    .replace(/[ßæœøłđðıħə]/g, letter => ASCII_LETTERS[letter] ?? letter)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** The key of `name`, followed by its other spellings: `st louis` and `saint louis`. */
export function listSearchKeys(name: string, countryIso2: string): string[] {
  const key = toSearchKey(name);
  const keys = [key];
  if (['AT', 'CH', 'DE'].includes(countryIso2)) {
    keys.push(toSearchKey(name.replace(/[äöü]/g, letter => GERMAN_UMLAUTS[letter] ?? letter)));
  }
  for (const [word, abbreviation] of ABBREVIATIONS) {
    keys.push(key.replace(new RegExp(`\\b${word} `), `${abbreviation} `));
    keys.push(key.replace(new RegExp(`\\b${abbreviation} `), `${word} `));
  }
  return [...new Set(keys)].filter(Boolean);
}

export function joinKeys(keys: string[]): string {
  return `|${[...new Set(keys)].join('|')}|`;
}
