import type { TFunction } from 'i18next';
import { countCharacters, MAX_BULLET_LENGTH } from '../../../domain/resume/limits';
import type { LongBullet } from '../../../domain/resume/longBullets';
import { formatItemName } from '../../../domain/resume/sections';
import { joinTexts } from '../../../domain/text/joinTexts';

/** Gives the name of the bullet's item, and below it the excess length. */
export function describeLongBullet({ item, text }: LongBullet, t: TFunction): string {
  const count = countCharacters(text) - MAX_BULLET_LENGTH;
  return joinTexts([formatItemName(item), t('resume.editor.excess', { count })], '\n');
}
