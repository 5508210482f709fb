import { groupBy } from '../../groupBy.ts';
import { sumWeights } from '../../statistics.ts';

interface PayRecord {
  occupationCode: string;
  state: string;
  pay: number;
  weight: number;
}

const MIN_CELL_SIZE = 20;

export function computeLogit(probability: number): number {
  return Math.log(probability / (1 - probability));
}

/**
 * Adds each record's pay rank among the records of its occupation and state, as the logit of the
 * share paid less. Equal pay shares one rank. Cells under `MIN_CELL_SIZE` records are dropped.
 */
export function addPayRanks<TRecord extends PayRecord>(
  records: TRecord[],
): (TRecord & { rank: number })[] {
  return [...groupBy(records, record => `${record.occupationCode} ${record.state}`).values()]
    .filter(cell => cell.length >= MIN_CELL_SIZE)
    .flatMap(cell => {
      const cellWeight = sumWeights(cell);
      const sorted = cell.toSorted((left, right) => left.pay - right.pay);
      let lowerWeight = 0;
      return [...groupBy(sorted, record => String(record.pay)).values()].flatMap(ties => {
        const tieWeight = sumWeights(ties);
        const rank = computeLogit((lowerWeight + tieWeight / 2) / cellWeight);
        lowerWeight += tieWeight;
        return ties.map(record => ({ ...record, rank }));
      });
    });
}
