import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { usePermissions } from '../../../hooks/usePermissions';
import { spacing } from '../../../theme';

interface SelectionBarProps {
  offerCount: number;
  selectedCount: number;
  onSelectAll: () => void;
  onClear: () => void;
}

export function SelectionBar({
  offerCount,
  selectedCount,
  onSelectAll,
  onClear,
}: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const maxCount = usePermissions().maxComparedOfferCount;
  if (offerCount < 2) return <AppText color="secondaryText">{t('offer.list.addHint')}</AppText>;
  const isAllSelected = selectedCount === offerCount;

  function describeSelection(): string {
    if (selectedCount < 2) return t('offer.list.selectHint');
    return selectedCount > maxCount
      ? t('offer.list.overLimit', { maxCount })
      : t('offer.list.selectedCount', { count: selectedCount });
  }

  return (
    <View style={styles.bar}>
      <AppText aria-live="polite" color="secondaryText" style={styles.status}>
        {describeSelection()}
      </AppText>
      <Button
        variant="link"
        label={t(isAllSelected ? 'offer.list.clearSelection' : 'offer.list.selectAll')}
        onPress={isAllSelected ? onClear : onSelectAll}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.sm },
  status: { flex: 1, paddingVertical: spacing.sm },
});
