import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { showToast } from '../../../components/ToastHost';
import { useServices } from '../../../context/ServicesContext';
import { usePermissions } from '../../../hooks/usePermissions';
import { describeError } from '../../../i18n/describeError';
import { selectIsTierKnown } from '../../../redux/entitlement';
import { useAppSelector } from '../../../redux/hooks';
import { loadAdWithConsent, type Ad } from '../../../services/adSlot';

/** The height of a card with one `ListRow`. */
const BANNER_HEIGHT = 66;

/** Undefined while loading, and null when the slot has no ad or fails. */
function useAd(): Ad | null | undefined {
  const services = useServices();
  const [ad, setAd] = useState<Ad | null>();
  // On focus, so that the tracking prompt never covers another screen.
  useFocusEffect(
    useCallback(() => {
      loadAdWithConsent(services).then(setAd, () => setAd(null));
    }, [services]),
  );
  return ad;
}

function AdCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ad = useAd();
  const openPaywall = (): void => navigation.navigate('Paywall', { reason: 'ads' });
  if (ad === undefined) return null;
  return (
    <Card isList role="region" aria-label={t('paywall.ad.label')} style={styles.card}>
      <View style={styles.content}>
        {ad ? (
          <ListRow
            icon="bullhorn-outline"
            tone="neutral"
            title={ad.headline}
            subtitle={t('paywall.ad.text', { text: ad.text })}
            trailing={null}
            onPress={() => {
              Linking.openURL(ad.url).catch((error: unknown) => showToast(describeError(error, t)));
            }}
          />
        ) : (
          <ListRow
            icon="crown-outline"
            title={t('paywall.ad.proTitle')}
            subtitle={t('paywall.ad.proText')}
            onPress={openPaywall}
          />
        )}
      </View>
      {ad && <Button variant="link" label={t('paywall.ad.remove')} onPress={openPaywall} />}
    </Card>
  );
}

/** Reserves its height before the ad loads, so that the layout does not shift. */
export function AdBanner(): ReactNode {
  const { hasAds } = usePermissions();
  const isTierKnown = useAppSelector(selectIsTierKnown);
  const { fontScale } = useWindowDimensions();
  if (!hasAds) return null;
  return <View style={{ minHeight: BANNER_HEIGHT * fontScale }}>{isTierKnown && <AdCard />}</View>;
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
  },
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
