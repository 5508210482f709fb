import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Card';
import { ChipGroup } from '../../../components/Chip';
import { spacing } from '../../../theme';

interface ReviewEntryProps {
  caption: string;
  text: string;
  /** The `Chip` of each way to resolve the entry. */
  children: ReactNode;
}

export function ReviewEntry({ caption, text, children }: ReviewEntryProps): ReactNode {
  return (
    <>
      <Divider />
      <View style={styles.entry}>
        <AppText variant="captionStrong" color="warning">
          {caption}
        </AppText>
        <AppText>{text}</AppText>
        <ChipGroup>{children}</ChipGroup>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ entry: { gap: spacing.xs } });
