import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/Chip';
import { useServices } from '../../../context/ServicesContext';
import { replaceBullet, splitSentences } from '../../../domain/resume/longBullets';
import { useEditResume } from '../hooks/useResume';

/** Renders nothing for a `text` of one sentence. */
export function SplitBulletButton({
  bulletId,
  text,
}: {
  bulletId: string;
  text: string;
}): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const edit = useEditResume();
  const sentences = splitSentences(text);
  if (sentences.length < 2) return null;
  return (
    <Chip
      icon="call-split"
      label={t('resume.bullets.split', { count: sentences.length })}
      onPress={() => edit(draft => replaceBullet(draft, bulletId, sentences, createId))}
    />
  );
}
