import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../../components/Chip';

export function OfferShortcuts({ hasCurrentJob }: { hasCurrentJob: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ChipGroup>
      {!hasCurrentJob && (
        <Chip
          icon="plus"
          label={t('offer.list.current')}
          accessibilityLabel={t('offer.list.addCurrentJob')}
          onPress={() => navigation.navigate('OfferForm', { isCurrentJob: true })}
        />
      )}
      <Chip
        icon="earth"
        label={t('offer.costOfLiving.title')}
        onPress={() => navigation.navigate('CostOfLiving')}
      />
    </ChipGroup>
  );
}
