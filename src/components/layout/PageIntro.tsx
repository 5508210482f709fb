import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';

interface PageIntroProps extends PropsWithChildren {
  title: string;
  text: string;
}

export function PageIntro({ title, text, children }: PageIntroProps): ReactNode {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="secondaryText">{text}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: spacing.xs, marginVertical: spacing.sm } });
