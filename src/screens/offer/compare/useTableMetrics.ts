import { useWindowDimensions } from 'react-native';
import { spacing } from '../../../theme';

export const LOCKED_COLUMN_WIDTH = 60;

const ROW_HEIGHT = 48;
const LABEL_COLUMN_WIDTH = 74;
const CELL_PADDING_WIDTH = spacing.xs + spacing.sm;
const AVERAGE_CHARACTER_WIDTH = 7;

export interface TableMetrics {
  /** The fixed labels and the scrolling columns line up because both use this height. */
  rowHeight: number;
  labelWidth: number;
  /** The number of characters in a header line at which all columns fit without scrolling. */
  headerLineLength: number;
}

export function useTableMetrics(offerCount: number, hasLockedColumn: boolean): TableMetrics {
  const window = useWindowDimensions();
  const fontScale = Math.max(1, window.fontScale);
  const labelWidth = LABEL_COLUMN_WIDTH * fontScale;
  const fixedWidth = 2 * spacing.md + labelWidth + (hasLockedColumn ? LOCKED_COLUMN_WIDTH : 0);
  const textWidth = (window.width - fixedWidth) / offerCount - CELL_PADDING_WIDTH;
  return {
    rowHeight: ROW_HEIGHT * fontScale,
    labelWidth,
    headerLineLength: Math.floor(textWidth / (AVERAGE_CHARACTER_WIDTH * fontScale)),
  };
}
