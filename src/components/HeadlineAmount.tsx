import type { ReactNode } from 'react';
import { FIXED_LAYOUT_MAX_FONT_SCALE, type ColorName } from '../theme';
import { AppText } from './AppText';

/** Longer amounts do not fit 320 points in the largest type. */
const MAX_LARGE_LENGTH = 11;

export function HeadlineAmount({ text, color }: { text: string; color?: ColorName }): ReactNode {
  return (
    <AppText
      variant={text.length > MAX_LARGE_LENGTH ? 'headline' : 'amount'}
      color={color}
      maxFontSizeMultiplier={FIXED_LAYOUT_MAX_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}
