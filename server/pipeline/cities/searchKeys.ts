import { importAppModule } from '../importAppModule.ts';

const GERMAN_UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue' };
const ABBREVIATIONS = [
  ['saint', 'st'],
  ['fort', 'ft'],
  ['mount', 'mt'],
] as const;

/** Location ids are derived from it too, and saved records hold those ids. */
export const { toSearchKey } = (await importAppModule('domain/city/toSearchKey.ts')) as {
  toSearchKey: (text: string) => string;
};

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
