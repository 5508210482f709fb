import { getPermissions } from './permissions';

it('allows no estimate after offline devices exceeded the quota together', () => {
  expect(getPermissions('free', { monthlyEstimateCount: 5 })).toMatchObject({
    remainingEstimateCount: 0,
    canSaveEstimate: false,
  });
});
