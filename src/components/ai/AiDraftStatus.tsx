import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useColors } from '../../context/ThemeContext';
import { formatDayOfMonth } from '../../domain/dates';
import type { AiDraftState } from '../../hooks/useAiDraft';
import { usePermissions } from '../../hooks/usePermissions';
import { describeError } from '../../i18n/describeError';
import { useAppSelector } from '../../redux/hooks';
import { radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice, type LabelledAction } from '../Notice';

interface AiDraftStatusProps {
  state: AiDraftState<unknown, unknown>;
  onCancel: () => void;
  onRetry: () => void;
}

function DraftingNotice({ onCancel }: Pick<AiDraftStatusProps, 'onCancel'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.drafting}>
      <ActivityIndicator aria-hidden color={colors.ai} />
      <AppText aria-live="polite" variant="label" color="ai" style={styles.message}>
        {t('ai.drafting')}
      </AppText>
      <Button variant="link" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

function QuotaNotice({ retryAction }: { retryAction: LabelledAction }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tier } = usePermissions();
  const quota = useAppSelector(state => state.aiQuota);
  // A purchase or a new period can restore the quota while this notice is shown.
  if (quota && quota.remaining > 0)
    return <Notice tone="ai" message={t('ai.quota.restored')} action={retryAction} />;
  const resetsAt = quota && dayjs(quota.resetsAt);
  const message = resetsAt
    ? t(`ai.quota.exceeded.${quota.period}`, {
        limit: quota.limit,
        date: formatDayOfMonth(resetsAt.toDate()),
        time: resetsAt.format('HH:mm'),
      })
    : t('ai.quota.exceeded.unknown');
  const upgradeAction = {
    label: t('ai.quota.upgrade'),
    onPress: () => navigation.navigate('Paywall', { reason: 'aiDrafts' }),
  };
  return (
    <Notice
      tone="warning"
      icon="clock-outline"
      message={message}
      action={tier === 'free' ? upgradeAction : undefined}
    />
  );
}

/** The pending and unsuccessful states of `useAiDraft`. Renders nothing for `idle` and `done`. */
export function AiDraftStatus({ state, onCancel, onRetry }: AiDraftStatusProps): ReactNode {
  const { t } = useTranslation();
  const retryAction = { label: t('common.retry'), onPress: onRetry };
  switch (state.status) {
    case 'drafting':
      return <DraftingNotice onCancel={onCancel} />;
    case 'offline':
      return (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={t('common.errors.offline')}
          action={retryAction}
        />
      );
    case 'failed':
      return <Notice tone="error" message={describeError(state.error, t)} action={retryAction} />;
    case 'quotaExceeded':
      return <QuotaNotice retryAction={retryAction} />;
    case 'idle':
    case 'done':
      return null;
  }
}

const useStyles = createThemedStyles(colors => ({
  drafting: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
    borderRadius: radius.input,
    backgroundColor: colors.aiFill,
  },
  message: { flex: 1 },
}));
