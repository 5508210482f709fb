import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Resume } from '../../../api/generated';
import { useServices } from '../../../context/ServicesContext';
import { findCity } from '../../../domain/city/cities';
import { createBlankResume, createResumeFromProfile } from '../../../domain/resume/createResume';
import { useDataset } from '../../../hooks/useDataset';
import { useAppSelector } from '../../../redux/hooks';
import { selectProfile } from '../../../redux/profile';

/** An unsaved resume, prefilled from the profile and with the paper size of its country. */
export function useNewResume(): Resume {
  const { t } = useTranslation();
  const { createId } = useServices();
  const dataset = useDataset();
  const profile = useAppSelector(selectProfile);
  const email = useAppSelector(state => state.account?.user.email ?? '');
  return useMemo(() => {
    if (!profile) return createBlankResume();
    const city = findCity(dataset, profile.cityId);
    return {
      ...createResumeFromProfile({ profile, email, city }, createId),
      name: t('resume.defaultName', { title: profile.title }),
    };
  }, [createId, dataset, email, profile, t]);
}
