const factors = [0.8, 1, 1.2, 1.5];
const buildTable = baseAmount => ({
  currency: 'USD',
  sourceName: 'Fixture statistics',
  vintage: '2025-05',
  baseAmount,
  cells: '001',
});
const nationalArea = { name: 'United States', tableId: 'USA', payFactor: 1, isApproximate: true };

/** A mid-level registered nurse in Chicago has the percentiles 80k, 100k, 120k and 150k. */
export const fixtureWages = {
  agedTo: '2026-11',
  medianStep: 1.005,
  spreadStep: 1,
  occupationCodes: ['29-1141'],
  levelFactors: [
    { entry: factors, mid: factors, senior: factors, lead: factors, executive: factors },
  ],
  managementCodes: {},
  tables: { 'USA-16980': buildTable(100_000), USA: buildTable(90_000) },
  areaLists: [
    [
      { name: 'Chicago area', tableId: 'USA-16980', payFactor: 1, isApproximate: false },
      nationalArea,
    ],
    [nationalArea],
  ],
  areaListIndexByCityId: { 'usa-il-chicago': 0, 'usa-il-peoria': 1 },
};

export const fixtureSkills = {
  names: ['Triage', 'Dialysis', 'C', 'C++'],
  suggestionsByOccupation: {},
  premiumsByOccupation: { '29-1141': { Triage: 12, Dialysis: 8, C: 2 } },
};
