import { buildProfile } from '../../../test/factories';
import { bundledDataset } from '../../services/bundledDataset';
import { createEstimate } from './createEstimate';
import { listMediansByLevel } from './salaryByLevel';

it('carries the estimate’s skill premium to every level', () => {
  const { estimate } = createEstimate(bundledDataset, buildProfile(), new Date());
  const listMedians = p50 =>
    listMediansByLevel(bundledDataset, { ...estimate, p50 }).map(({ median }) => Number(median));
  expect(listMedians(String(estimate.p50 * 2))).toEqual(
    listMedians(estimate.p50).map(median => median * 2),
  );
  expect(listMedians(estimate.p50)).toHaveLength(5);
});
