import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';

interface SectionHeadingProps {
  title: string;
  text?: string;
}

export function SectionHeading({ title, text }: SectionHeadingProps): ReactNode {
  return (
    <View>
      <AppText role="heading" variant="subheading">
        {title}
      </AppText>
      {text ? (
        <AppText variant="caption" color="secondaryText">
          {text}
        </AppText>
      ) : null}
    </View>
  );
}

export function SectionCard({
  children,
  ...headingProps
}: PropsWithChildren<SectionHeadingProps>): ReactNode {
  return (
    <Card>
      <SectionHeading {...headingProps} />
      {children}
    </Card>
  );
}
