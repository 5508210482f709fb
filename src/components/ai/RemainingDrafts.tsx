import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../hooks/usePermissions';
import { refreshAiQuota } from '../../redux/aiQuota';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { FIXED_LAYOUT_MAX_FONT_SCALE } from '../../theme';
import { AppText, type AppTextProps } from '../AppText';

/** Loads the quota, and again when the connection or the tier changes. Renders nothing until it is known. */
export function RemainingDrafts({ align }: Pick<AppTextProps, 'align'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { tier } = usePermissions();
  const isOnline = useAppSelector(state => state.status.isOnline);
  const quota = useAppSelector(state => state.aiQuota);
  useEffect(() => {
    void dispatch(refreshAiQuota());
  }, [dispatch, isOnline, tier]);
  if (!quota) return null;
  return (
    <AppText
      variant="caption"
      color="secondaryText"
      align={align}
      maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
    >
      {t(`ai.quota.remaining.${quota.period}`, { remaining: quota.remaining, limit: quota.limit })}
    </AppText>
  );
}
