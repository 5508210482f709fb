import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_AREA_MAX_FONT_SCALE, radius, spacing } from '../../theme';
import { MaxFontScaleContext } from '../AppText';
import { BrandBackground } from '../BrandBackground';
import { FocusedStatusBar } from './FocusedStatusBar';

interface HeroHeaderProps extends PropsWithChildren {
  /** The height by which the following content overlaps the header. */
  overlap?: number;
}

/** The blue header, which extends under the status bar. */
export function HeroHeader({ overlap = 0, children }: HeroHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top + spacing.gap,
    paddingBottom: spacing.md + overlap,
    marginBottom: -overlap,
  };
  return (
    <BrandBackground style={[styles.header, insetStyle]}>
      <FocusedStatusBar />
      <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.gap,
    paddingHorizontal: spacing.md,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
});
