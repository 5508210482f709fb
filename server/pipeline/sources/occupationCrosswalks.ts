import { join } from 'node:path';
import * as v from 'valibot';
import { NumberCell, readCsv } from '../readCsv.ts';
import { getSocCode } from './onetCodes.ts';

/** Evidence that a code of one classification corresponds to a code of another. */
export interface Link {
  from: string;
  to: string;
  weight: number;
}

export interface Crosswalks {
  soc2018ToSoc2010: Link[];
  soc2010ToIsco: Link[];
  /** One link per ESCO occupation. */
  socToIscoByEsco: Link[];
  socToNoc: Link[];
  /** One link per title of the UK coding index. */
  iscoToUkSoc: Link[];
  titleToUkSoc: Link[];
  iscoToAnzsco: Link[];
  iscoToSsyk: Link[];
}

export function readCrosswalks(sourceDirectory: string): Crosswalks {
  const getPath = (name: string): string => join(sourceDirectory, `world/crosswalks/${name}`);
  const readLinks = (name: string, fromColumn: string, toColumn: string): Link[] =>
    readCsv(getPath(name), v.object({ [fromColumn]: v.string(), [toColumn]: v.string() })).map(
      row => ({ from: String(row[fromColumn]), to: String(row[toColumn]), weight: 1 }),
    );
  const readUkIndex = (fromColumn: string): Link[] =>
    readLinks('uk_soc2020_coding_index.csv.gz', fromColumn, 'SOC_2020').filter(link =>
      /^\d{4}$/.test(link.to),
    );

  return {
    soc2018ToSoc2010: readLinks('bls_soc2010_to_soc2018.csv', '2018 SOC Code', '2010 SOC Code'),
    soc2010ToIsco: readLinks('bls_soc2010_to_isco08.csv', '2010 SOC Code', 'ISCO-08 Code'),
    socToIscoByEsco: readLinks(
      'esco_to_onet_soc_2019.csv',
      'onet_soc_2019_code',
      'esco_or_isco_code',
    ).map(link => ({ ...link, from: getSocCode(link.from), to: link.to.slice(0, 4) })),
    socToNoc: readLinks('noc2021_onet26.csv', 'onet', 'noc').map(link => ({
      ...link,
      from: getSocCode(link.from),
      to: link.to.padStart(5, '0'),
    })),
    iscoToUkSoc: readUkIndex('ISCO-08 code based on SOC2020'),
    titleToUkSoc: readUkIndex('INDEXOCC_-_natural_word_order'),
    iscoToAnzsco: readCsv(
      getPath('isco08_to_anzsco.csv'),
      v.object({ isco_08: v.string(), anzsco: v.string(), six_digit_occupation_count: NumberCell }),
    ).map(row => ({ from: row.isco_08, to: row.anzsco, weight: row.six_digit_occupation_count })),
    iscoToSsyk: readLinks('ssyk2012_to_isco08.csv', 'isco_08', 'ssyk_2012'),
  };
}
