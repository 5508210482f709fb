import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { ComparedOffer, LockedOffer } from '../../../domain/offer/compareOffers';
import { spacing } from '../../../theme';
import { LockedColumn } from './LockedColumn';
import { OfferColumn } from './OfferColumn';
import type { TableRow } from './tableRows';
import { useTableMetrics } from './useTableMetrics';

interface ComparisonTableProps {
  rows: TableRow[];
  offers: ComparedOffer[];
  winners: ComparedOffer[];
  lockedOffers?: LockedOffer[];
}

/** The offers scroll sideways between the row labels and the locked column, which both stay in view. */
export function ComparisonTable({
  rows,
  offers,
  winners,
  lockedOffers = [],
}: ComparisonTableProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLockedColumn = lockedOffers.length > 0;
  const metrics = useTableMetrics(offers.length, hasLockedColumn);
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const isOverflowing = contentWidth > visibleWidth + spacing.sm;
  return (
    <Card style={styles.table}>
      <View aria-hidden style={{ width: metrics.labelWidth }}>
        <View style={[styles.labelCell, styles.corner]}>
          {isOverflowing && (
            <>
              <Icon name="gesture-swipe-horizontal" size={18} color="link" />
              <AppText variant="caption" color="link">
                {t('offer.compare.scrollHint')}
              </AppText>
            </>
          )}
        </View>
        {rows.map(({ label }) => (
          <View key={label} style={[styles.labelCell, styles.row, { height: metrics.rowHeight }]}>
            <AppText variant="caption" color="secondaryText" numberOfLines={2}>
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <ScrollView
        horizontal
        tabIndex={0}
        onLayout={event => setVisibleWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={setContentWidth}
        contentContainerStyle={styles.columns}
      >
        {offers.map(offer => (
          <OfferColumn
            key={offer.id}
            rows={rows}
            offer={offer}
            isWinner={winners.includes(offer)}
            metrics={metrics}
          />
        ))}
      </ScrollView>
      {hasLockedColumn && <LockedColumn offers={lockedOffers} />}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  table: { flexDirection: 'row', padding: 0, gap: 0, overflow: 'hidden' },
  columns: { flexGrow: 1 },
  labelCell: { justifyContent: 'center', paddingLeft: 10, paddingRight: 6 },
  corner: { flexGrow: 1, alignItems: 'flex-start' },
  row: { borderTopWidth: 1, borderTopColor: colors.border },
}));
