const factors = [0.8, 1, 1.2, 1.5];
const buildArea = (name, median) => ({
  name,
  currency: 'USD',
  sourceName: 'Fixture statistics',
  vintage: '2025-05',
  agedTo: '2026-11',
  medians: [median],
});

/** A mid-level registered nurse in Chicago has the percentiles 80k, 100k, 120k and 150k. */
export const fixtureWages = {
  occupationCodes: ['29-1141'],
  levelFactors: [
    { entry: factors, mid: factors, senior: factors, lead: factors, executive: factors },
  ],
  areas: {
    'USA-16980': buildArea('Chicago area', 100_000),
    USA: buildArea('United States', 90_000),
  },
};

export const fixtureSkills = {
  names: ['Triage', 'Dialysis', 'C', 'C++'],
  suggestionsByOccupation: {},
  premiumsByOccupation: { '29-1141': { Triage: 12, Dialysis: 8, C: 2 } },
};
