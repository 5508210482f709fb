import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LevelField } from '../../components/jobForm/LevelField';
import { JobCityField, JobCurrencyField } from '../../components/jobForm/LocationFields';
import { PayField } from '../../components/jobForm/PayField';
import { SkillsField } from '../../components/jobForm/SkillsField';
import { TitleField } from '../../components/jobForm/TitleField';
import { useJobForm } from '../../components/jobForm/useJobForm';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppDispatch } from '../../redux/hooks';
import { saveProfile } from '../../redux/profile';
import { radius, spacing } from '../../theme';
import { SignOutLink } from '../auth/components/SignOutLink';

const STEPS = [
  { name: 'role', validatedField: 'title', fields: [TitleField, LevelField] },
  { name: 'location', validatedField: 'cityId', fields: [JobCityField, JobCurrencyField] },
  { name: 'pay', validatedField: 'pay', fields: [SkillsField, PayField] },
] as const;

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const form = useJobForm();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? STEPS[0];
  const isLastStep = stepIndex === STEPS.length - 1;

  useEffect(() => {
    if (stepIndex === 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStepIndex(stepIndex - 1);
      return true;
    });
    return () => subscription.remove();
  }, [stepIndex]);

  async function submitStep(): Promise<void> {
    if (isLastStep) await form.handleSubmit(profile => dispatch(saveProfile(profile)))();
    else if (await form.trigger(step.validatedField)) setStepIndex(stepIndex + 1);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          leading={stepIndex === 0 ? 'none' : 'back'}
          onBack={() => setStepIndex(stepIndex - 1)}
          action={stepIndex === 0 && <SignOutLink />}
        />
      }
      footer={
        <Button
          label={t(isLastStep ? 'profile.finish' : 'common.continue')}
          onPress={() => void submitStep()}
        />
      }
    >
      <View aria-hidden style={styles.progress}>
        {STEPS.map(({ name }, index) => (
          <View
            key={name}
            style={[styles.progressSegment, index <= stepIndex && styles.completedSegment]}
          />
        ))}
      </View>
      <View>
        <AppText variant="captionStrong" color="link">
          {t('profile.step', { step: stepIndex + 1, count: STEPS.length })}
        </AppText>
        <PageIntro title={t(`profile.${step.name}.title`)} text={t(`profile.${step.name}.text`)} />
      </View>
      {step.fields.map((StepField, index) => (
        <StepField key={`${step.name}-${index}`} form={form} />
      ))}
    </Screen>
  );
}

const useStyles = createThemedStyles(colors => ({
  progress: { flexDirection: 'row', gap: spacing.sm },
  progressSegment: {
    flex: 1,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  completedSegment: { backgroundColor: colors.chartMiddle },
}));
