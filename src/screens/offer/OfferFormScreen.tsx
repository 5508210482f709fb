import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Offer } from '../../api/generated';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DiscardPrompt } from '../../components/modal/DiscardPrompt';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../context/ServicesContext';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { createOffer } from '../../redux/offers';
import { selectProfile } from '../../redux/profile';
import { selectRecord } from '../../redux/records/selectors';
import { saveRecord } from '../../redux/records/writeRecords';
import { BonusSection } from './form/BonusSection';
import { OfferTextField } from './form/controlledFields';
import { EquitySection } from './form/EquitySection';
import { JobSection } from './form/JobSection';
import { PerksSection } from './form/PerksSection';
import { RunningTotal } from './form/RunningTotal';
import { useOfferForm } from './form/useOfferForm';

export function OfferFormScreen({ navigation, route }: RootScreenProps<'OfferForm'>): ReactNode {
  const { offerId, isCurrentJob = false } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { store } = useServices();
  const profile = useAppSelector(selectProfile);
  // Read once, so that a sync during the edit changes nothing under the user's input.
  const [record] = useState(() => selectRecord(store.getState(), 'offer', offerId ?? ''));
  const newOffer: Partial<Offer> = isCurrentJob
    ? {
        company: t('offer.form.currentJobName'),
        cityId: profile?.cityId,
        currency: profile?.currency,
        base: profile?.currentBase ?? undefined,
      }
    : { currency: profile?.currency };
  const form = useOfferForm(record?.data ?? newOffer);
  const { isDirty, isSubmitted, isSubmitting, isSubmitSuccessful, errors } = form.formState;
  const newTitle = t(isCurrentJob ? 'offer.form.currentJobTitle' : 'offer.form.newTitle');

  const submit = form.handleSubmit(fields => {
    Keyboard.dismiss();
    if (!record) dispatch(createOffer({ ...fields, isCurrentJob }));
    else if (isDirty) dispatch(saveRecord('offer', record.id, { ...record.data, ...fields }));
    navigation.popTo('Tabs', { screen: 'Offers' });
    showToast(t('offer.form.saved'));
  });

  return (
    <Screen
      header={
        <ScreenHeader title={record ? t('offer.form.editTitle') : newTitle} leading="close" />
      }
      footer={
        <>
          {isSubmitted && Object.keys(errors).length > 0 ? (
            <Notice tone="error" message={t('offer.form.hasErrors')} />
          ) : null}
          <RunningTotal form={form} />
          <Button
            label={t('offer.form.save')}
            isDisabled={isSubmitting || isSubmitSuccessful}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <JobSection form={form} />
      <BonusSection form={form} />
      <EquitySection form={form} />
      <PerksSection form={form} />
      <OfferTextField
        form={form}
        name="notes"
        label={t('offer.form.notes')}
        placeholder={t('offer.form.notesPlaceholder')}
        isOptional
        multiline
      />
      <DiscardPrompt isDirty={isDirty} />
    </Screen>
  );
}
