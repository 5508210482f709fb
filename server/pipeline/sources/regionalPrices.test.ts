import { expect, test } from 'vitest';
import { writeTemporaryFiles } from '../../test/writeTemporaryFiles.ts';
import { readUsPrices } from './regionalPrices.ts';

const readRows = (rows: string) =>
  readUsPrices(
    writeTemporaryFiles({
      'us/bea_rpp_metro_2008_2024.csv': `GeoFIPS,GeoName,LineCode,2024\n${rows}`,
    }),
    'metro',
  );

test('reads the all-items and housing lines, and skips the footer', () => {
  expect(
    readRows(' "10180","Abilene, TX",1,90.4\n "10180","Abilene, TX",3,70.1\n"Note: a footer"\n'),
  ).toEqual([{ code: '10180', name: 'Abilene, TX', allItems: 90.4, housing: 70.1 }]);
});

test('an invalid index names its file, row and column', () => {
  expect(() => readRows('"10180","Abilene, TX",1,n/a\n')).toThrow('2024.csv, row 2, column 2024:');
});
