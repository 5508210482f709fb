import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LevelField } from '../../components/jobForm/LevelField';
import { JobCityField, JobCurrencyField } from '../../components/jobForm/LocationFields';
import { PayField } from '../../components/jobForm/PayField';
import { SkillsField } from '../../components/jobForm/SkillsField';
import { TitleField } from '../../components/jobForm/TitleField';
import { useJobForm, type JobForm } from '../../components/jobForm/useJobForm';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAppDispatch } from '../../redux/hooks';
import { saveProfile } from '../../redux/profile';
import { SignOutLink } from '../auth/components/SignOutLink';
import { StepProgress } from './components/StepProgress';

const STEPS = [
  { name: 'role', validatedField: 'title', fields: [TitleField, LevelField] },
  { name: 'location', validatedField: 'cityId', fields: [JobCityField, JobCurrencyField] },
  { name: 'pay', validatedField: 'pay', fields: [SkillsField, PayField] },
] as const;

type Step = (typeof STEPS)[number];
type StepParams = Record<Step['name'], undefined>;

const StepStack = createNativeStackNavigator<StepParams>();

function StepScreen({ step, form }: { step: Step; form: JobForm }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<StepParams>>();
  const dispatch = useAppDispatch();
  const stepIndex = STEPS.indexOf(step);
  const nextStep = STEPS[stepIndex + 1];

  async function submitStep(): Promise<void> {
    if (!(await form.trigger(step.validatedField))) return;
    Keyboard.dismiss();
    if (nextStep) navigation.navigate(nextStep.name);
    else await form.handleSubmit(profile => dispatch(saveProfile(profile)))();
  }

  return (
    <Screen
      header={
        stepIndex === 0 ? (
          <ScreenHeader leading="none" action={<SignOutLink />} />
        ) : (
          <ScreenHeader />
        )
      }
      footer={
        <Button
          label={t(nextStep ? 'common.continue' : 'profile.finish')}
          onPress={() => void submitStep()}
        />
      }
    >
      <StepProgress stepIndex={stepIndex} stepCount={STEPS.length} />
      <View>
        <AppText variant="captionStrong" color="link">
          {t('profile.step', { step: stepIndex + 1, count: STEPS.length })}
        </AppText>
        <PageIntro title={t(`profile.${step.name}.title`)} text={t(`profile.${step.name}.text`)} />
      </View>
      {step.fields.map((StepField, index) => (
        <StepField key={index} form={form} />
      ))}
    </Screen>
  );
}

/** Each step is a route, so Android's back button and the iOS swipe return to the previous step. */
export function ProfileSetupScreen(): ReactNode {
  const form = useJobForm();
  return (
    <StepStack.Navigator screenOptions={{ headerShown: false }}>
      {STEPS.map(step => (
        <StepStack.Screen key={step.name} name={step.name}>
          {() => <StepScreen step={step} form={form} />}
        </StepStack.Screen>
      ))}
    </StepStack.Navigator>
  );
}
