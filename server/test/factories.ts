export const buildProfile = (overrides = {}) => ({
  title: 'Registered Nurse',
  occupationCode: '29-1141',
  level: 'mid',
  cityId: 'usa-il-chicago',
  currency: 'USD',
  currentBase: '93600',
  skills: [],
  timeZone: 'America/Chicago',
  ...overrides,
});
