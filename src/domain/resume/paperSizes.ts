import type { Resume } from '../../api/generated';

export type PaperSize = Resume['paperSize'];

/** Whole points, because the Android exporter reads integers. */
export const PAPER_SIZES: Record<PaperSize, { widthPt: number; heightPt: number }> = {
  a4: { widthPt: 595, heightPt: 842 },
  letter: { widthPt: 612, heightPt: 792 },
};

/** The territories whose paper size is US-Letter in Unicode CLDR. */
const LETTER_COUNTRIES = 'BLZ CAN CHL COL CRI GTM MEX NIC PAN PHL PRI SLV USA VEN'.split(' ');

export function getPaperSize(countryIso3: string | undefined): PaperSize {
  return LETTER_COUNTRIES.includes(countryIso3 ?? '') ? 'letter' : 'a4';
}
