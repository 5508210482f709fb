import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../context/ServicesContext';
import { checkBullet } from '../../../domain/resume/ats/textRules';
import {
  findBullet,
  findItem,
  setBulletText,
  type ItemAddress,
} from '../../../domain/resume/edits';
import { MAX_BULLET_LENGTH, STORAGE_LIMITS } from '../../../domain/resume/limits';
import { useResumeText } from '../hooks/useResumeText';
import { CountedInput } from './CountedInput';

interface BulletFieldProps {
  address: ItemAddress;
  bulletId: string;
  label: string;
  autoFocus: boolean;
}

export function BulletField({ address, bulletId, label, autoFocus }: BulletFieldProps): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { discardPrompt, ...text } = useResumeText({
    read: resume => findBullet(resume, address, bulletId)?.text,
    write(draft, newText) {
      const item = findItem(draft, address);
      if (item) setBulletText(item, bulletId, newText, createId);
    },
    maxLength: STORAGE_LIMITS.textLength,
  });
  const [rule] = checkBullet(text.value, address.kind);
  return (
    <>
      <CountedInput
        {...text}
        aria-label={label}
        placeholder={t(
          address.kind === 'education'
            ? 'resume.bullets.coursePlaceholder'
            : 'resume.bullets.placeholder',
        )}
        recommendedLength={MAX_BULLET_LENGTH}
        warning={rule && t(`resume.check.rules.${rule}.title`)}
        autoFocus={autoFocus}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      {discardPrompt}
    </>
  );
}
