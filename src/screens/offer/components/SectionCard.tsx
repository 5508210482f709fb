import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { CardHeading, type CardHeadingProps } from '../../../components/CardHeading';

export function SectionCard({
  children,
  ...headingProps
}: PropsWithChildren<CardHeadingProps>): ReactNode {
  return (
    <Card>
      <CardHeading {...headingProps} />
      {children}
    </Card>
  );
}
