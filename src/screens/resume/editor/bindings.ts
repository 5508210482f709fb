import {
  findBullet,
  findItem,
  setBulletText,
  type ItemAddress,
} from '../../../domain/resume/edits';
import { STORAGE_LIMITS } from '../../../domain/resume/limits';
import { bindProperty, type TextBinding } from '../hooks/useResumeText';

export const summaryBinding = bindProperty(resume => resume, 'summary', STORAGE_LIMITS.textLength);

export function bindBullet(
  address: ItemAddress,
  bulletId: string,
  createId: () => string,
): TextBinding {
  return {
    read: resume => findBullet(resume, address, bulletId)?.text,
    write(draft, text) {
      const item = findItem(draft, address);
      if (item) setBulletText(item, bulletId, text, createId);
    },
    maxLength: STORAGE_LIMITS.textLength,
  };
}
