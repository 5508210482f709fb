import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_AREA_MAX_FONT_SCALE, spacing, type Tone } from '../theme';
import { AppText, MaxFontScaleContext } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  isSelected,
  onPress,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText variant="label" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
        {trailing === undefined ? onPress && <Icon name="chevron-right" /> : trailing}
      </MaxFontScaleContext>
    </>
  );
  return onPress ? (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  text: { flex: 1 },
});
