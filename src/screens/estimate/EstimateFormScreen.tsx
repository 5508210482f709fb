import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { LevelField } from '../../components/jobForm/LevelField';
import { JobCityField, JobCurrencyField } from '../../components/jobForm/LocationFields';
import { PayField } from '../../components/jobForm/PayField';
import { SkillsField } from '../../components/jobForm/SkillsField';
import { TitleField } from '../../components/jobForm/TitleField';
import { useJobForm } from '../../components/jobForm/useJobForm';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DiscardPrompt } from '../../components/modal/DiscardPrompt';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { findCity } from '../../domain/city/cities';
import {
  createEstimate,
  type EstimateInput,
  type EstimateResult,
} from '../../domain/estimate/createEstimate';
import { matchTitle } from '../../domain/title/matchTitle';
import { useDataset } from '../../hooks/useDataset';
import { usePermissions } from '../../hooks/usePermissions';
import type { RootScreenProps } from '../../navigation/types';
import { RemainingEstimates } from './components/RemainingEstimates';

export function EstimateFormScreen({ navigation }: RootScreenProps<'EstimateForm'>): ReactNode {
  const { t } = useTranslation();
  const { createId, getCurrentTime } = useServices();
  const dataset = useDataset();
  const { canSaveEstimate } = usePermissions();
  const form = useJobForm();
  const { errors, isDirty, defaultValues } = form.formState;
  const { control, clearErrors } = form;
  const [occupationCode, cityId, { currency: payCurrency }] = useWatch({
    control,
    name: ['occupationCode', 'cityId', 'pay'],
  });
  const city = findCity(dataset, cityId);
  const isCurrencyAmbiguous = [payCurrency, defaultValues?.pay?.currency].some(
    code => code !== city?.currency,
  );

  // A failure describes the values that were submitted.
  useEffect(() => clearErrors('root'), [clearErrors, occupationCode, cityId, payCurrency]);

  function describeFailure(error: EstimateResult['error'], input: EstimateInput): string {
    if (error === 'missingRate')
      return t('estimate.form.missingRate', { currency: input.currency });
    if (city && dataset.wages.areaListIndexByCityId[city.id] === undefined)
      return t('estimate.form.countryNotCovered', { country: city.countryName });
    if (input.occupationCode) return t('estimate.form.notEnoughDataHere', { city: city?.name });
    return matchTitle(dataset, input.title).status === 'vague'
      ? t('fields.title.chooseRequired')
      : t('estimate.form.notEnoughData');
  }

  const submit = form.handleSubmit(input => {
    Keyboard.dismiss();
    if (!canSaveEstimate) {
      navigation.navigate('Paywall', { reason: 'estimates' });
      return;
    }
    const { estimate, error } = createEstimate(dataset, input, getCurrentTime());
    if (estimate) navigation.navigate('EstimateResult', { estimateId: createId(), estimate });
    else form.setError('root', { message: describeFailure(error, input) });
  });

  return (
    <Screen
      header={<ScreenHeader title={t('estimate.form.title')} leading="close" />}
      footer={
        <>
          {errors.root?.message ? <Notice tone="warning" message={errors.root.message} /> : null}
          <Button label={t('estimate.form.submit')} onPress={() => void submit()} />
          <RemainingEstimates />
        </>
      }
    >
      <TitleField form={form} />
      <LevelField form={form} />
      <JobCityField form={form} />
      <SkillsField form={form} />
      <PayField form={form} />
      {isCurrencyAmbiguous && <JobCurrencyField form={form} />}
      <DiscardPrompt isDirty={isDirty} />
    </Screen>
  );
}
