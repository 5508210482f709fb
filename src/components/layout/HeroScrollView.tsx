import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { spacing } from '../../theme';

const OVERSCROLL_HEIGHT = 1000;

/** Scrolls content that starts with a `HeroHeader`, and keeps blue behind the light status bar icons. */
export function HeroScrollView({
  contentContainerStyle,
  children,
}: Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  useScrollToTop(scrollViewRef);
  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.sm)}
        contentContainerStyle={contentContainerStyle}
      >
        <View style={[styles.backdrop, styles.overscroll]} />
        {children}
      </ScrollView>
      {isScrolled && <View style={[styles.backdrop, { height: insets.top }]} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1, backgroundColor: colors.page },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.brand },
  // iOS reveals this area when the content bounces.
  overscroll: { top: -OVERSCROLL_HEIGHT, height: OVERSCROLL_HEIGHT },
}));
