import type { WageArea } from '../../src/dataset/files/wages.ts';
import type { Location } from '../cities/listLocations.ts';
import { computeMedian } from '../statistics.ts';
import type { ModelledTable } from './wageTable.ts';

export interface CountryWages {
  /** The first table covers the whole country. */
  tables: [ModelledTable, ...ModelledTable[]];
  listAreas: (location: Location) => WageArea[];
}

/** The median ratio between the two tables over the occupations that both have. */
function computePayLevel(table: ModelledTable, widerTable: ModelledTable): number {
  return computeMedian(
    [...table.wages].flatMap(([code, { median }]) => {
      const widerWage = widerTable.wages.get(code);
      return widerWage ? median / widerWage.median : [];
    }),
  );
}

export function createAdjustedArea(table: ModelledTable, payLevel: number): WageArea {
  return {
    name: `${table.name}, adjusted to local pay`,
    tableId: table.id,
    payFactor: Number(payLevel.toFixed(3)),
    isApproximate: true,
  };
}

export function createArea(table: ModelledTable, isApproximate: boolean): WageArea {
  return { name: table.name, tableId: table.id, payFactor: 1, isApproximate };
}

/**
 * Lists the areas of nested tables, narrowest first, skipping those that are missing or empty. Each wider
 * table is adjusted to the pay level of the narrowest. Only `ownTable`, the table of the location's
 * own labour market, is exact.
 */
export function listNestedAreas(
  ownTable: ModelledTable | undefined,
  enclosingTables: (ModelledTable | undefined)[],
): WageArea[] {
  const [narrowest, ...wider] = [...new Set([ownTable, ...enclosingTables])].filter(
    (table): table is ModelledTable => table !== undefined && table.wages.size > 0,
  );
  if (!narrowest) return [];
  return [
    createArea(narrowest, narrowest !== ownTable),
    ...wider.map(table => createAdjustedArea(table, computePayLevel(narrowest, table))),
  ];
}
