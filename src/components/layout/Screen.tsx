import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  type ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';
import { FixedFooter } from './FixedFooter';
import { KeyboardScrollView } from './KeyboardScrollView';

interface ScreenProps extends PropsWithChildren {
  /** Fixed above the content; it owns the top safe area. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls itself, as a list does. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

/** Owns the bottom safe area, keyboard avoidance and scrolling of a stack screen. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const bottomInset = Math.max(useSafeAreaInsets().bottom, spacing.gap);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the safe area, so the footer needs no padding for it.
      keyboardVerticalOffset={footer ? spacing.gap - bottomInset : 0}
      style={styles.screen}
    >
      {header}
      {isScrollable ? (
        <KeyboardScrollView
          ref={scrollRef}
          onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.xs)}
          style={[styles.scrollView, isScrolled && styles.scrolled]}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.md + (footer ? 0 : bottomInset) },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardScrollView>
      ) : (
        <View style={[styles.screen, contentStyle]}>{children}</View>
      )}
      {footer ? (
        <FixedFooter style={[styles.footer, { paddingBottom: bottomInset }]}>{footer}</FixedFooter>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  scrollView: { borderTopWidth: 1, borderTopColor: colors.page },
  scrolled: { borderTopColor: colors.border },
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.gap,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
