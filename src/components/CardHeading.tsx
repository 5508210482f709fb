import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function CardHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  return (
    <View>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        {subtitle}
      </AppText>
    </View>
  );
}
