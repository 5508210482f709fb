import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { FIXED_AREA_MAX_FONT_SCALE, radius, sizes, spacing, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: LabelledAction;
}

export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps): ReactNode {
  const colors = useColors();
  const { foreground, fill } = tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon
        name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')}
        size={18}
        color={foreground}
      />
      <AppText
        role={isError ? 'alert' : undefined}
        aria-live={isError ? undefined : 'polite'}
        variant="caption"
        color={foreground}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText
            variant="captionStrong"
            color={foreground}
            align="right"
            maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gap,
    borderRadius: radius.input,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    maxWidth: '40%',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
