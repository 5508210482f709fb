import type { TFunction } from 'i18next';
import { countCharacters, MAX_BULLET_LENGTH } from '../../../domain/resume/limits';

export function describeBulletExcess(text: string, t: TFunction): string {
  return t('resume.editor.excess', { count: countCharacters(text) - MAX_BULLET_LENGTH });
}
