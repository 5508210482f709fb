import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { ComparedOffer, LockedOffer } from '../../../domain/offer/compareOffers';
import { shortenName } from '../../../domain/offer/shortenName';
import { radius, spacing } from '../../../theme';

export interface TableRow {
  label: string;
  /** Null when the figure is not available. */
  getText: (offer: ComparedOffer) => string | null;
  emphasis?: 'total' | 'result' | 'rank';
}

const ROW_HEIGHT = 44;
const HEADER_HEIGHT = 80;
const LABEL_COLUMN_WIDTH = 74;
const NAME_WIDTH = 85;
const MAX_NAME_LENGTH = 24;

/** The fixed labels and the scrolling columns line up because both use these heights. */
function useTableMetrics(): Record<
  'rowHeight' | 'headerHeight' | 'labelWidth' | 'nameWidth',
  number
> {
  const fontScale = Math.max(1, useWindowDimensions().fontScale);
  return {
    rowHeight: ROW_HEIGHT * fontScale,
    headerHeight: HEADER_HEIGHT * fontScale,
    nameWidth: NAME_WIDTH * fontScale,
    labelWidth: LABEL_COLUMN_WIDTH * fontScale,
  };
}

interface ColumnProps {
  offer: ComparedOffer;
  isWinner: boolean;
}

function CellValue({ row, offer, isWinner }: ColumnProps & { row: TableRow }): ReactNode {
  const text = row.getText(offer) ?? '—';
  if (row.emphasis === 'rank' && isWinner)
    return <Badge tone="success" icon="trophy" label={text} />;
  return (
    <AppText
      variant={row.emphasis ? 'captionStrong' : 'caption'}
      color={row.emphasis === 'result' && isWinner ? 'link' : 'text'}
      numberOfLines={1}
    >
      {text}
    </AppText>
  );
}

function OfferColumn({ rows, offer, isWinner }: ColumnProps & { rows: TableRow[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rowHeight, headerHeight, nameWidth } = useTableMetrics();
  const nameStyle = { maxWidth: nameWidth };
  const { company } = offer.offer;
  const cityName = offer.city?.name ?? t('offer.unknownCity');
  const rowSummaries = rows.map(
    row => `${row.label} ${row.getText(offer) ?? t('offer.compare.notAvailable')}`,
  );
  return (
    <View
      accessible
      role="group"
      aria-label={[company, cityName, ...rowSummaries].join(', ')}
      style={[styles.column, isWinner && styles.winnerColumn]}
    >
      <View style={[styles.cell, styles.headerCell, { height: headerHeight }]}>
        <AppText variant="captionStrong" align="right" numberOfLines={3} style={nameStyle}>
          {shortenName(company, MAX_NAME_LENGTH)}
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1} style={nameStyle}>
          {cityName}
        </AppText>
      </View>
      {rows.map(row => (
        <View key={row.label} style={[styles.cell, styles.rowBorder, { height: rowHeight }]}>
          <CellValue row={row} offer={offer} isWinner={isWinner} />
        </View>
      ))}
    </View>
  );
}

function LockedColumn({ company }: LockedOffer): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { headerHeight, labelWidth } = useTableMetrics();
  return (
    <Touchable
      aria-label={t('offer.compare.locked', { company })}
      onPress={() => navigation.navigate('Paywall', { reason: 'comparison' })}
      style={[styles.lockedColumn, { width: labelWidth }]}
    >
      <View style={[styles.lockedHeader, { height: headerHeight }]}>
        <AppText variant="captionStrong" color="secondaryText" align="center" numberOfLines={2}>
          {company}
        </AppText>
      </View>
      <Icon name="lock" />
      <View style={styles.proPill}>
        <AppText variant="captionStrong" color="onBrand">
          {t('common.pro')}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ComparisonTableProps {
  rows: TableRow[];
  offers: ComparedOffer[];
  lockedOffers?: LockedOffer[];
}

/** Each column is as wide as its longest amount, and a screen reader reads it as one item. */
export function ComparisonTable({
  rows,
  offers,
  lockedOffers = [],
}: ComparisonTableProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { rowHeight, headerHeight, labelWidth } = useTableMetrics();
  const [visibleWidth, setVisibleWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const hasRanking = offers.filter(offer => offer.rank !== null).length > 1;
  return (
    <>
      {contentWidth > visibleWidth + spacing.sm && (
        <View style={styles.scrollHint}>
          <AppText
            variant="caption"
            color="secondaryText"
            align="right"
            style={styles.scrollHintText}
          >
            {t('offer.compare.scrollHint')}
          </AppText>
          <Icon name="arrow-right" size={16} />
        </View>
      )}
      <Card style={styles.table}>
        <View aria-hidden style={{ width: labelWidth, paddingTop: headerHeight }}>
          {rows.map(({ label }) => (
            <View key={label} style={[styles.labelCell, styles.rowBorder, { height: rowHeight }]}>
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
              isWinner={hasRanking && offer.rank === 1}
            />
          ))}
          {lockedOffers.map(offer => (
            <LockedColumn key={offer.id} {...offer} />
          ))}
        </ScrollView>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrollHint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginBottom: -spacing.sm,
  },
  scrollHintText: { flex: 1 },
  table: { flexDirection: 'row', padding: 0, gap: 0, overflow: 'hidden' },
  columns: { flexGrow: 1 },
  column: { flexGrow: 1 },
  winnerColumn: { backgroundColor: colors.selected },
  cell: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
  headerCell: { justifyContent: 'flex-end', paddingBottom: spacing.sm },
  labelCell: { justifyContent: 'center', paddingLeft: spacing.gap, paddingRight: spacing.xs },
  rowBorder: { borderTopWidth: 1, borderTopColor: colors.border },
  lockedColumn: {
    alignItems: 'center',
    gap: spacing.sm,
    borderLeftWidth: 1,
    borderLeftColor: colors.border,
    backgroundColor: colors.inset,
  },
  lockedHeader: { justifyContent: 'center', paddingHorizontal: spacing.xs },
  proPill: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
}));
