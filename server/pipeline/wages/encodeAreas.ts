import type { WageArea, WagesFile } from '../../src/dataset/files/wages.ts';
import type { Location } from '../cities/listLocations.ts';
import { groupBy } from '../groupBy.ts';
import type { CountryWages } from './wageAreas.ts';
import { encodeTable } from './wageTable.ts';

/** Stores each distinct list of areas once, and only the tables that some location uses. */
export function encodeAreas(
  locations: Location[],
  countries: Map<string, CountryWages>,
  occupationCodes: string[],
): Pick<WagesFile, 'tables' | 'areaLists' | 'areaListIndexByCityId'> {
  const coveredLocations = locations.flatMap(location => {
    const areas = countries.get(location.countryIso3)?.listAreas(location);
    return areas ? { id: location.id, areas } : [];
  });
  const groups = [...groupBy(coveredLocations, ({ areas }) => JSON.stringify(areas)).values()];
  const areaLists = groups.map((group): WageArea[] => group[0]?.areas ?? []);
  const usedTableIds = new Set(areaLists.flat().map(area => area.tableId));
  return {
    tables: Object.fromEntries(
      [...countries.values()]
        .flatMap(country => country.tables)
        .filter(table => usedTableIds.has(table.id))
        .map(table => [table.id, encodeTable(table, occupationCodes)]),
    ),
    areaLists,
    areaListIndexByCityId: Object.fromEntries(
      groups.flatMap((group, index) => group.map(({ id }) => [id, index] as const)),
    ),
  };
}
