import { useFocusEffect } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles } from '../context/ThemeContext';
import { radius, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { useTabBarOffset } from './layout/tabBarMetrics';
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

/** An object, so that a screen that loses focus can tell its own inset from that of the next screen. */
type ToastInset = { height: number } | null;

const SetToastInsetContext = createContext<Dispatch<SetStateAction<ToastInset>> | null>(null);

/** Keeps toasts `height` points above the bottom edge while the calling screen is focused. */
export function useToastInset(height: number): void {
  const setInset = useContext(SetToastInsetContext);
  useFocusEffect(
    useCallback(() => {
      const inset = { height };
      setInset?.(inset);
      return () => setInset?.(currentInset => (currentInset === inset ? null : currentInset));
    }, [height, setInset]),
  );
}

/** Draws toasts over `children`: above the keyboard, and above the focused screen's footer or the tab bar. */
export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const [inset, setInset] = useState<ToastInset>(null);
  const tabBarTop = useTabBarOffset() + sizes.tabBar;
  return (
    <SetToastInsetContext value={setInset}>
      {children}
      {/* The library's `avoidKeyboard` covers only iOS, and an edge-to-edge Android window does not resize. */}
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={[styles.overlay, styles.clip, { marginBottom: inset?.height ?? tabBarTop }]}>
          <Toast
            config={toastConfig}
            type="message"
            position="bottom"
            avoidKeyboard={false}
            bottomOffset={spacing.gap}
          />
        </View>
      </KeyboardAvoidingView>
    </SetToastInsetContext>
  );
}

const useStyles = createThemedStyles(colors => ({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  // A toast slides in from below. Unclipped, it would intercept a tap on the footer or the tab bar.
  clip: { overflow: 'hidden' },
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.md },
}));
