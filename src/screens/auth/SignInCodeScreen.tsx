import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { requestCode } from '../../api/authApi';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PageIntro } from '../../components/layout/PageIntro';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { useServices } from '../../context/ServicesContext';
import { describeError } from '../../i18n/describeError';
import type { RootScreenProps } from '../../navigation/types';
import { signIn } from '../../redux/account';
import { useAppDispatch } from '../../redux/hooks';
import { FIXED_AREA_MAX_FONT_SCALE } from '../../theme';
import { CODE_LENGTH, CodeInput } from './components/CodeInput';

export function SignInCodeScreen({ route }: RootScreenProps<'SignInCode'>): ReactNode {
  const { email } = route.params;
  const { t } = useTranslation();
  const { api, sync } = useServices();
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [activeRequest, setActiveRequest] = useState<'verify' | 'resend' | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function runRequest(
    name: 'verify' | 'resend',
    sendRequest: () => Promise<void>,
  ): Promise<void> {
    if (activeRequest) return;
    setActiveRequest(name);
    setErrorText(null);
    try {
      await sendRequest();
    } catch (error) {
      if (hasErrorCode(error, 'code_incorrect', 'code_expired', 'code_attempts_exceeded'))
        setCode('');
      setErrorText(describeError(error, t));
    }
    setActiveRequest(null);
  }

  function submitCode(enteredCode: string): void {
    void runRequest('verify', async () => {
      await dispatch(signIn(email, enteredCode));
      void sync.syncNow();
    });
  }

  function resendCode(): void {
    void runRequest('resend', async () => {
      await requestCode(api, { email });
      setCode('');
      showToast(t('auth.code.resent'));
    });
  }

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button
          label={t('auth.code.submit')}
          isLoading={activeRequest === 'verify'}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <PageIntro title={t('auth.code.title')} text={t('auth.code.text')}>
        <AppText variant="label" maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}>
          {email}
        </AppText>
      </PageIntro>
      <CodeInput
        code={code}
        isInvalid={errorText !== null && code === ''}
        onChange={enteredCode => {
          setCode(enteredCode);
          if (enteredCode.length === CODE_LENGTH && enteredCode !== code) submitCode(enteredCode);
        }}
      />
      {errorText ? <Notice tone="error" message={errorText} /> : null}
      <Button
        variant="link"
        label={t('auth.code.resend')}
        isLoading={activeRequest === 'resend'}
        onPress={resendCode}
      />
    </Screen>
  );
}
