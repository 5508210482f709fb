import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

export function PageIntro({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="secondaryText">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.xs, marginVertical: spacing.sm } });
