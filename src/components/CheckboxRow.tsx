import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxRowProps {
  label: string;
  subtitle?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onToggle: () => void;
}

export function CheckboxRow({
  label,
  subtitle,
  isChecked,
  isDisabled,
  onToggle,
}: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onToggle()}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        size={24}
        color={isChecked ? 'success' : 'secondaryText'}
      />
      <View style={styles.label}>
        <AppText>{label}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: spacing.gap,
  },
  label: { flex: 1 },
});
