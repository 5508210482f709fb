import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resume } from '../../../api/generated';
import { useServices } from '../../../context/ServicesContext';
import { readJsonResume } from '../../../domain/resume/jsonResume/readJsonResume';

/** Instructional text that fills a page, for showing what a template looks like. */
export function useSampleResume(): Resume {
  const { t } = useTranslation();
  const { createId } = useServices();
  return useMemo(
    () => readJsonResume(t('resume.sample', { returnObjects: true }), createId).resume,
    [createId, t],
  );
}
