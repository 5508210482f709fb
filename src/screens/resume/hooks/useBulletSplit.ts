import { useServices } from '../../../context/ServicesContext';
import { replaceBullet, splitSentences } from '../../../domain/resume/longBullets';
import { useEditResume } from './useResume';

interface BulletSplit {
  sentenceCount: number;
  splitBullet: () => void;
}

/** Splits a bullet into the sentences of `text`. Null for a `text` of one sentence. */
export function useBulletSplit(bulletId: string, text: string): BulletSplit | null {
  const { createId } = useServices();
  const edit = useEditResume();
  const sentences = splitSentences(text);
  if (sentences.length < 2) return null;
  return {
    sentenceCount: sentences.length,
    splitBullet: () => void edit(draft => replaceBullet(draft, bulletId, sentences, createId)),
  };
}
