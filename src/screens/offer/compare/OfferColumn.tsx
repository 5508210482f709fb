import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { createThemedStyles } from '../../../context/ThemeContext';
import type { ComparedOffer } from '../../../domain/offer/compareOffers';
import { shortenName } from '../../../domain/offer/shortenName';
import { wrapWords } from '../../../domain/offer/wrapWords';
import { spacing } from '../../../theme';
import type { TableRow } from './tableRows';
import type { TableMetrics } from './useTableMetrics';

const MAX_NAME_LENGTH = 24;
/** The city's regular type is narrower than the company's semibold. */
const CITY_LINE_LENGTH_RATIO = 1.2;

interface CellValueProps {
  text: string;
  emphasis: TableRow['emphasis'];
  isWinner: boolean;
}

function CellValue({ text, emphasis, isWinner }: CellValueProps): ReactNode {
  if (emphasis === 'rank' && isWinner) return <Badge tone="success" icon="trophy" label={text} />;
  return (
    <AppText
      variant={emphasis ? 'captionStrong' : 'caption'}
      color={emphasis === 'result' && isWinner ? 'link' : 'text'}
      numberOfLines={1}
    >
      {text}
    </AppText>
  );
}

interface OfferColumnProps {
  rows: TableRow[];
  offer: ComparedOffer;
  isWinner: boolean;
  metrics: TableMetrics;
}

/** It is as wide as its longest amount or word, and a screen reader reads it as one item. */
export function OfferColumn({ rows, offer, isWinner, metrics }: OfferColumnProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { company } = offer.offer;
  const cityName = offer.city?.name ?? t('offer.unknownCity');
  const cells = rows.map(row => ({ ...row, text: row.getText(offer) }));
  const cellSummaries = cells.map(
    ({ label, text }) => `${label} ${text ?? t('offer.compare.notAvailable')}`,
  );
  const lineLength = Math.max(
    metrics.headerLineLength,
    ...cells.map(({ text }) => text?.length ?? 0),
  );
  // Text in a horizontal scroll view does not wrap by itself, and a maximum width would split words.
  const formatOfferName = (name: string, maxLineLength: number): string =>
    wrapWords(shortenName(name, MAX_NAME_LENGTH), maxLineLength).join('\n');
  return (
    <View
      accessible
      role="group"
      aria-label={[company, cityName, ...cellSummaries].join(', ')}
      style={[styles.column, isWinner && styles.winnerColumn]}
    >
      <View style={[styles.cell, styles.header]}>
        <AppText variant="captionStrong" align="right">
          {formatOfferName(company, lineLength)}
        </AppText>
        <AppText variant="caption" color="secondaryText" align="right">
          {formatOfferName(cityName, lineLength * CITY_LINE_LENGTH_RATIO)}
        </AppText>
      </View>
      {cells.map(({ label, text, emphasis }) => (
        <View key={label} style={[styles.cell, styles.row, { height: metrics.rowHeight }]}>
          <CellValue text={text ?? '—'} emphasis={emphasis} isWinner={isWinner} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { flexGrow: 1 },
  winnerColumn: { backgroundColor: colors.selected },
  cell: { alignItems: 'flex-end', paddingLeft: spacing.xs, paddingRight: spacing.sm },
  header: { flexGrow: 1, paddingVertical: spacing.gap },
  row: { justifyContent: 'center', borderTopWidth: 1, borderTopColor: colors.border },
}));
