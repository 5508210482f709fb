import type { ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { useTabBarClearance } from './layout/tabBarMetrics';
import type { LabelledAction } from './Notice';
import { Touchable } from './Touchable';

/** Toasts render beneath an open modal, so show one after the modal closes. */
export function showToast(message: string, action?: LabelledAction): void {
  Toast.show({
    text1: message,
    props: { action },
    visibilityTime: action ? 7000 : 2500,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

function MessageToast({
  text1,
  props: { action },
  hide,
  isVisible,
}: ToastConfigParams<{ action?: LabelledAction }>): ReactNode {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <View style={[styles.toast, !action && styles.passThrough]}>
      <AppText color="card" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          onPress={() => {
            hide();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="label" color="inverseLink">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  message: (params: ToastConfigParams<{ action?: LabelledAction }>) => <MessageToast {...params} />,
};

/** The library's `avoidKeyboard` covers only iOS, and an edge-to-edge Android window does not resize. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.overlay}>
        <Toast
          config={toastConfig}
          type="message"
          position="bottom"
          avoidKeyboard={false}
          bottomOffset={useTabBarClearance() + spacing.sm}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
  // A toast slides in across the tab bar and footer, and would swallow a tap on them.
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
}));
