import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import type { Offer } from '../../../api/generated';
import { computeCompensation, type Compensation } from '../../../domain/offer/compensation';
import { useMoney } from '../../../hooks/useMoney';
import { createOfferFormSchemas, type OfferFormOutput } from './offerFormSchema';
import { getOfferFormValues, type OfferFormValues } from './offerFormValues';

export type OfferForm = UseFormReturn<OfferFormValues, unknown, OfferFormOutput>;

export function useOfferForm(initialOffer: Partial<Offer>): OfferForm {
  const { t } = useTranslation();
  const money = useMoney();
  return useForm<OfferFormValues, unknown, OfferFormOutput>({
    mode: 'onChange',
    defaultValues: getOfferFormValues(initialOffer, money),
    resolver: (values, context, options) => {
      const { offer } = createOfferFormSchemas(values, money, t);
      return valibotResolver(offer)(values, context, options);
    },
  });
}

/** Null while the base pay is blank or an annual amount is invalid. */
export function useRunningCompensation(form: OfferForm): Compensation | null {
  const { t } = useTranslation();
  const money = useMoney();
  const values = useWatch({ control: form.control, compute: (all: OfferFormValues) => all });
  const { success, output } = v.safeParse(
    createOfferFormSchemas(values, money, t).annualPay,
    values,
  );
  return success ? computeCompensation(output) : null;
}
