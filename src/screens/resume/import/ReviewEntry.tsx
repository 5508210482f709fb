import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { spacing } from '../../../theme';

interface ReviewEntryProps {
  /** Where `text` comes from; empty when that is unknown. */
  caption: string;
  text: string;
  warning?: string;
  warningColor?: 'warning' | 'error';
  /** The `Chip` of each way to resolve the entry. */
  children: ReactNode;
}

export function ReviewEntry({
  caption,
  text,
  warning,
  warningColor = 'warning',
  children,
}: ReviewEntryProps): ReactNode {
  return (
    <>
      <Divider />
      <View style={styles.entry}>
        {caption !== '' && (
          <AppText variant="captionStrong" color="secondaryText">
            {caption}
          </AppText>
        )}
        <AppText>{text}</AppText>
        {warning ? (
          <AppText variant="caption" color={warningColor}>
            {warning}
          </AppText>
        ) : null}
        <ChipGroup>{children}</ChipGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ entry: { gap: spacing.xs } });
