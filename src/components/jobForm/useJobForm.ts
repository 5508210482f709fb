import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EstimateInput } from '../../domain/estimate/createEstimate';
import { useMoney } from '../../hooks/useMoney';
import { useAppSelector } from '../../redux/hooks';
import { selectProfile } from '../../redux/profile';
import { createJobFormSchema, getJobFormValues, type JobFormValues } from './jobFormSchema';

export type JobForm = UseFormReturn<JobFormValues, unknown, EstimateInput>;

/** A form prefilled from the profile. */
export function useJobForm(): JobForm {
  const { t } = useTranslation();
  const money = useMoney();
  const profile = useAppSelector(selectProfile);
  return useForm({
    mode: 'onTouched',
    defaultValues: getJobFormValues(profile, money),
    resolver: valibotResolver(createJobFormSchema(money, t)),
  });
}
