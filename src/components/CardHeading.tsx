import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export interface CardHeadingProps {
  title: string;
  subtitle?: string;
}

export function CardHeading({ title, subtitle }: CardHeadingProps): ReactNode {
  return (
    <View>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="secondaryText">
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
