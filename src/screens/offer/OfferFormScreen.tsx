import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import type { Offer } from '../../api/generated';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DiscardPrompt } from '../../components/modal/DiscardPrompt';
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
import { OfferFormFooter } from './form/OfferFormFooter';
import type { OfferFormOutput } from './form/offerFormSchema';
import type { OfferFormValues } from './form/offerFormValues';
import { PerksSection } from './form/PerksSection';
import { useOfferForm } from './form/useOfferForm';

export function OfferFormScreen({ navigation, route }: RootScreenProps<'OfferForm'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { store } = useServices();
  const profile = useAppSelector(selectProfile);
  // Read once, so that a sync during the edit changes nothing under the user's input.
  const [record] = useState(() =>
    selectRecord(store.getState(), 'offer', route.params?.offerId ?? ''),
  );
  const isCurrentJob = record?.data.isCurrentJob ?? route.params?.isCurrentJob ?? false;
  const newOffer: Partial<Offer> = isCurrentJob
    ? {
        company: t('offer.form.currentJobName'),
        cityId: profile?.cityId,
        currency: profile?.currency,
        base: profile?.currentBase ?? undefined,
      }
    : { currency: profile?.currency };
  const form = useOfferForm(record?.data ?? newOffer);
  const { isDirty, isSubmitSuccessful } = form.formState;
  const scrollRef = useRef<ScrollView>(null);
  const offerTitle = t(record ? 'offer.form.editTitle' : 'offer.form.newTitle');

  // The form opens from the list and from the comparison. It leaves once the discard prompt is off.
  useEffect(() => {
    if (isSubmitSuccessful) navigation.goBack();
  }, [isSubmitSuccessful, navigation]);

  function saveOffer(fields: OfferFormOutput): void {
    Keyboard.dismiss();
    if (!record) dispatch(createOffer({ ...fields, isCurrentJob }));
    else if (isDirty) dispatch(saveRecord('offer', record.id, { ...record.data, ...fields }));
    showToast(t(isCurrentJob ? 'offer.form.currentJobSaved' : 'offer.form.saved'));
  }

  /** React Hook Form focuses the first invalid input; these two errors belong to no input. */
  function revealError({ cityId, customPercents }: FieldErrors<OfferFormValues>): void {
    if (cityId) scrollRef.current?.scrollTo({ y: 0 });
    else if (customPercents) form.setFocus('customPercents.3');
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <ScreenHeader
          title={isCurrentJob ? t('offer.form.currentJobTitle') : offerTitle}
          leading="close"
        />
      }
      footer={
        <OfferFormFooter
          form={form}
          saveLabel={t(isCurrentJob ? 'offer.form.saveCurrentJob' : 'offer.form.save')}
          onSave={() => void form.handleSubmit(saveOffer, revealError)()}
        />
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
      <DiscardPrompt isDirty={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}
