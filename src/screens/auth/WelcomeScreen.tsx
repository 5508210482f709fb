import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BandBadge } from '../../components/BandBadge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PercentileBar } from '../../components/charts/PercentileBar';
import { HeroHeader } from '../../components/layout/HeroHeader';
import { HeroScrollView } from '../../components/layout/HeroScrollView';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';

/** An illustration, labelled as such on screen. */
const EXAMPLE_RESULT = {
  percentiles: { p25: '80000', p50: '100000', p75: '120000', p90: '150000' },
  pay: '110000',
  currency: { symbol: '$', minorUnitCount: 2 },
};

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={false}
      footer={
        <>
          <Button label={t('auth.welcome.signIn')} onPress={() => navigation.navigate('SignIn')} />
          <AppText variant="caption" color="secondaryText" align="center">
            {t('auth.welcome.noPassword')}
          </AppText>
        </>
      }
    >
      <HeroScrollView contentContainerStyle={styles.content}>
        <HeroHeader>
          <View style={styles.hero}>
            <Logo />
            <AppText role="heading" variant="display" color="onBrand">
              {t('auth.welcome.headline')}
            </AppText>
            <Card>
              <View style={styles.exampleHeader}>
                <AppText variant="label">{t('auth.welcome.example')}</AppText>
                <BandBadge band="fair" />
              </View>
              <PercentileBar {...EXAMPLE_RESULT} />
            </Card>
          </View>
        </HeroHeader>
        <View style={styles.benefits}>
          <ListRow
            icon="chart-box-outline"
            title={t('auth.welcome.payTitle')}
            subtitle={t('auth.welcome.payText')}
          />
          <ListRow
            icon="file-document-check-outline"
            tone="ai"
            title={t('auth.welcome.resumeTitle')}
            subtitle={t('auth.welcome.resumeText')}
          />
          <ListRow
            icon="scale-balance"
            tone="success"
            title={t('auth.welcome.offerTitle')}
            subtitle={t('auth.welcome.offerText')}
          />
        </View>
      </HeroScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, paddingBottom: spacing.md },
  hero: { gap: spacing.lg, paddingBottom: spacing.lg },
  exampleHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  benefits: { paddingHorizontal: spacing.md },
});
