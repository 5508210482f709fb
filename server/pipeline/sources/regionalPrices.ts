import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';

export const BEA_YEAR = 2024;
const BEA_ALL_ITEMS_LINE = '1';
const BEA_HOUSING_LINE = '3';

const IndexCell = v.pipe(NumberCell, v.gtValue(0));
/** The footer lines have one column. */
const BeaRow = v.object({
  GeoFIPS: v.string(),
  GeoName: v.optional(v.string()),
  LineCode: v.optional(v.string()),
  [BEA_YEAR]: v.optional(IndexCell),
});
const JapanRow = v.object({ pref_en: v.string(), year: NumberCell, all: IndexCell });
const CanadaRow = v.object({
  city_statcan: v.string(),
  year: NumberCell,
  all_items: v.pipe(
    v.string(),
    v.transform(cell => cell || null),
    v.nullable(IndexCell),
  ),
});
const RentRow = v.object({
  place_code: v.string(),
  amount: IndexCell,
  unit: v.literal('per_month'),
  source_id: v.string(),
});
const RentSourceRow = v.object({
  source_id: v.string(),
  publisher: v.string(),
  title: v.string(),
  url: v.string(),
  licence: v.string(),
  period: v.string(),
});

/** Indexes are relative to 100. */
export interface UsAreaPrices {
  code: string;
  name: string;
  allItems: number;
  housing: number;
}

export interface RegionalRent {
  nutsCode: string;
  amount: number;
  sourceId: string;
}

export function readUsPrices(sourceDirectory: string, table: 'metro' | 'state'): UsAreaPrices[] {
  const rows = readCsv(join(sourceDirectory, `us/bea_rpp_${table}_2008_2024.csv`), BeaRow, {
    relax_column_count: true,
  });
  const housingByArea = new Map(
    rows.filter(row => row.LineCode === BEA_HOUSING_LINE).map(row => [row.GeoFIPS, row[BEA_YEAR]]),
  );
  return rows.flatMap(({ GeoFIPS: code, GeoName: name, LineCode, [BEA_YEAR]: allItems }) => {
    const housing = housingByArea.get(code);
    return LineCode === BEA_ALL_ITEMS_LINE && name && allItems && housing
      ? { code, name, allItems, housing }
      : [];
  });
}

/** One row per prefecture, in the order of their ISO 3166-2 numbers. */
export function readJapanPrices(sourceDirectory: string): v.InferOutput<typeof JapanRow>[] {
  return readCsv(
    join(sourceDirectory, 'world/city_prices/jp_regional_difference_index_2025.csv'),
    JapanRow,
  );
}

export function readCanadaPrices(sourceDirectory: string): v.InferOutput<typeof CanadaRow>[] {
  return readCsv(
    join(sourceDirectory, 'world/city_prices/ca_statcan_intercity_index_2019.csv'),
    CanadaRow,
  );
}

/** Two-bedroom rents of European NUTS 3 areas. Luxembourg is one area, so it has no differences. */
export function readRegionalRents(sourceDirectory: string): RegionalRent[] {
  return readCsv(join(sourceDirectory, 'world/derived/rent_two_bedroom_by_region.csv'), RentRow)
    .filter(row => /^NUTS-(?!LU)/.test(row.place_code))
    .map(row => ({
      nutsCode: row.place_code.replace('NUTS-', ''),
      amount: row.amount,
      sourceId: row.source_id,
    }));
}

export function readRentSources(sourceDirectory: string): v.InferOutput<typeof RentSourceRow>[] {
  return readCsv(
    join(sourceDirectory, 'world/derived/rent_two_bedroom_sources.csv'),
    RentSourceRow,
  );
}
