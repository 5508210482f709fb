import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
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
import { showToast } from '../../components/ToastHost';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../redux/hooks';
import { saveProfile } from '../../redux/profile';

export function ProfileEditScreen({ navigation }: RootScreenProps<'ProfileEdit'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useJobForm();
  const submit = form.handleSubmit(profile => {
    dispatch(saveProfile(profile));
    showToast(t('profile.saved'));
    navigation.popTo('Tabs');
  });
  return (
    <Screen
      header={<ScreenHeader title={t('profile.editTitle')} />}
      footer={<Button label={t('profile.save')} onPress={() => void submit()} />}
    >
      <TitleField form={form} />
      <LevelField form={form} />
      <JobCityField form={form} />
      <JobCurrencyField form={form} />
      <PayField form={form} />
      <SkillsField form={form} />
      <DiscardPrompt isDirty={form.formState.isDirty} />
    </Screen>
  );
}
