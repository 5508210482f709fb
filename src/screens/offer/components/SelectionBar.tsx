import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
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
  if (offerCount < 2) return <AppText color="secondaryText">{t('offer.list.addHint')}</AppText>;
  const isAllSelected = selectedCount === offerCount;
  return (
    <View style={styles.bar}>
      <AppText aria-live="polite" color="secondaryText" style={styles.status}>
        {selectedCount < 2
          ? t('offer.list.selectHint')
          : t('offer.list.selectedCount', { count: selectedCount })}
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
  status: { flex: 1 },
});
