import { isLongerThan, MAX_BULLET_LENGTH } from '../limits';
import { isBlank, type ItemSectionKind } from '../sections';

export type BulletRule = 'longBullet' | 'placeholder' | 'unquantifiedBullet' | 'weakOpening';

const WEAK_OPENING =
  /^\s*(?:I\s+)?(?:was\s+)?(?:responsible for|in charge of|involved in|tasked with|duties included|worked (?:on|with)|help(?:ed)?|assist(?:ed)?|participated in|handled|did)\b/i;
const PLACEHOLDER =
  /\[[^[\]]*[a-z_.…?#][^[\]]*\]|\{\{[^{}]*\}\}|lorem ipsum|\byour (?:name|company) here\b|_{3,}|\?{3,}/i;
const UPPER_CASE_PLACEHOLDER = /\b(?:TBD|TODO|XXX+)\b|\b[XN]+%|[$€£]X+\b/;

export function findPlaceholder(text: string): string | undefined {
  return (PLACEHOLDER.exec(text) ?? UPPER_CASE_PLACEHOLDER.exec(text))?.[0];
}

export function getOpeningWord(text: string): string {
  return /^\s*([A-Za-zÀ-ž-]*)/.exec(text)?.[1] ?? '';
}

export function hasNumber(text: string): boolean {
  return /\d/.test(text);
}

/** The rules that `text` breaks by itself, most serious first. */
export function checkBullet(text: string, kind: ItemSectionKind): BulletRule[] {
  if (isBlank(text)) return [];
  const rules: BulletRule[] = [];
  if (isLongerThan(text, MAX_BULLET_LENGTH)) rules.push('longBullet');
  if (findPlaceholder(text)) rules.push('placeholder');
  if (kind !== 'experience') return rules;
  if (!hasNumber(text)) rules.push('unquantifiedBullet');
  if (WEAK_OPENING.test(text)) rules.push('weakOpening');
  return rules;
}
