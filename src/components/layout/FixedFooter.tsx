import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { FIXED_AREA_MAX_FONT_SCALE } from '../../theme';
import { MaxFontScaleContext } from '../AppText';
import { useToastInset } from '../ToastHost';

/** The area at the bottom edge of a screen that does not scroll. Toasts stay above it. */
export function FixedFooter({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const [height, setHeight] = useState(0);
  useToastInset(height);
  return (
    <View style={style} onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}
