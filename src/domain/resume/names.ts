import { removeUnstorableCharacters, STORAGE_LIMITS } from './limits';

const MAX_SUFFIX_LENGTH = 5;

/** `preferredName`, shortened to the stored limit and numbered from 2 when it is taken. */
export function createUniqueName(preferredName: string, takenNames: string[]): string {
  const baseName = removeUnstorableCharacters(
    preferredName.slice(0, STORAGE_LIMITS.nameLength - MAX_SUFFIX_LENGTH),
  ).trim();
  let name = baseName;
  for (let number = 2; takenNames.includes(name); number += 1) name = `${baseName} ${number}`;
  return name;
}
