import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { hasErrorCode } from '../../api/ApiError';
import { requestCode } from '../../api/authApi';
import { vEmail } from '../../api/generated/valibot.gen';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Notice } from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { describeError } from '../../i18n/describeError';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../redux/hooks';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { api } = useServices();
  // Set after an expired sign-in. Another account would erase this one's unsynced changes, so the field is locked.
  const accountEmail = useAppSelector(state => state.account?.user.email);
  const emailSchema = v.pipe(
    v.string(),
    v.trim(),
    v.toLowerCase(),
    v.check(email => v.is(vEmail, email), t('auth.email.invalid')),
  );
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { email: accountEmail ?? '' },
    resolver: valibotResolver(v.object({ email: emailSchema })),
  });

  const submit = handleSubmit(async ({ email }) => {
    try {
      await requestCode(api, { email });
      navigation.navigate('SignInCode', { email });
    } catch (error) {
      setError('root', {
        message: hasErrorCode(error, 'offline')
          ? t('common.errors.offlineRetry')
          : describeError(error, t),
      });
    }
  });

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('auth.email.submit')}
          isLoading={formState.isSubmitting}
          onPress={() => void submit()}
        />
      }
    >
      <PageIntro
        title={t(accountEmail ? 'auth.email.againTitle' : 'auth.email.title')}
        text={t(accountEmail ? 'auth.email.againText' : 'auth.email.text')}
      />
      <Controller
        control={control}
        name="email"
        render={({ field, fieldState }) => (
          <TextField
            label={t('auth.email.label')}
            placeholder={t('auth.email.placeholder')}
            icon="email-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus={!accountEmail}
            readOnly={Boolean(accountEmail)}
            returnKeyType="send"
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void submit()}
            error={fieldState.error?.message}
          />
        )}
      />
      {formState.errors.root?.message ? (
        <Notice tone="error" message={formState.errors.root.message} />
      ) : null}
    </Screen>
  );
}
