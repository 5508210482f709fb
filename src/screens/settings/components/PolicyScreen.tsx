import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { spacing } from '../../../theme';

interface PolicyScreenProps {
  title: string;
  sections: { icon: IconName; title: string; text: string }[];
}

export function PolicyScreen({ title, sections }: PolicyScreenProps): ReactNode {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {sections.map(section => (
        <Card key={section.title} accessible tabIndex={0}>
          <View style={styles.heading}>
            <IconTile icon={section.icon} size={36} />
            <AppText role="heading" variant="subheading" style={styles.title}>
              {section.title}
            </AppText>
          </View>
          <AppText color="secondaryText">{section.text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});
