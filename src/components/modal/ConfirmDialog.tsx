import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { FIXED_AREA_MAX_FONT_SCALE, radius, spacing } from '../../theme';
import { AppText, MaxFontScaleContext } from '../AppText';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { AppModal, type ModalProps } from './AppModal';

interface ConfirmDialogProps extends ModalProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  /** For a dialog whose `children` hold the main action. */
  confirmVariant?: 'secondary';
  isBusy?: boolean;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  confirmVariant,
  isBusy = false,
  children,
  ...modalProps
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const marginVertical = Math.max(insets.top, insets.bottom) + spacing.gap;
  return (
    <AppModal {...modalProps} position="center" accessibilityLabel={title}>
      <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
        <View style={[styles.dialog, { marginVertical }]}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <View style={styles.summary}>
              <IconTile icon={icon} tone={isDestructive ? 'error' : 'brand'} size={64} isRound />
              <AppText role="heading" variant="heading" align="center">
                {title}
              </AppText>
              <AppText color="secondaryText" align="center">
                {message}
              </AppText>
            </View>
            {children}
          </ScrollView>
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={confirmVariant ?? (isDestructive ? 'destructive' : 'primary')}
              isLoading={isBusy}
              onPress={onConfirm}
            />
            <Button
              label={cancelLabel ?? t('common.cancel')}
              variant="link"
              onPress={modalProps.onClose}
            />
          </View>
        </View>
      </MaxFontScaleContext>
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    flexShrink: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: 0 },
  actions: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.gap },
  summary: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.xs },
}));
