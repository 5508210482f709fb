import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { FIXED_AREA_MAX_FONT_SCALE, radius, spacing } from '../../theme';
import { AppText, MaxFontScaleContext } from '../AppText';
import { IconButton } from '../IconButton';
import { AppModal, type ModalProps } from './AppModal';

interface BottomSheetProps extends ModalProps {
  title: string;
  /** Fixed between the title and the scrolling content. */
  toolbar?: ReactNode;
  footer?: ReactNode;
  /** Keeps the height constant while the content changes. */
  isFullHeight?: boolean;
}

export function BottomSheet({
  title,
  toolbar,
  footer,
  isFullHeight = false,
  children,
  ...modalProps
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const topInsetStyle = { marginTop: insets.top + spacing.sm };
  const bottomInsetStyle = { paddingBottom: Math.max(insets.bottom, spacing.md) };
  return (
    <AppModal {...modalProps} position="bottom" accessibilityLabel={title}>
      <View style={[styles.sheet, isFullHeight && styles.fullHeight, topInsetStyle]}>
        <View style={styles.header}>
          <AppText
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          <IconButton
            icon="close"
            color="secondaryText"
            accessibilityLabel={t('common.close')}
            onPress={modalProps.onClose}
          />
        </View>
        {toolbar ? <View style={styles.section}>{toolbar}</View> : null}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.section, !footer && bottomInsetStyle]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View style={[styles.section, styles.footer, bottomInsetStyle]}>
            <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </View>
        ) : null}
      </View>
    </AppModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  sheet: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  title: { flex: 1 },
  footer: { paddingTop: spacing.xs },
  section: { gap: spacing.gap, paddingHorizontal: spacing.md },
}));
