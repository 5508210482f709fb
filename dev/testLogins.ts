export const TEST_LOGINS = {
  empty: 'empty@worthdial.test',
  free: 'free@worthdial.test',
  pro: 'pro@worthdial.test',
} as const;
