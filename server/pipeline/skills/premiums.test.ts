import { expect, it } from 'vitest';
import { crossValidate, measureAccuracy } from './evaluatePremiums.ts';
import { fitPremiums, sumPremiums } from './premiums.ts';

/** Scala pays 20% more. Java is only common in the richer country, and Perl among the experienced. */
const respondents = Array.from({ length: 4000 }, (_, index) => {
  const isRichCountry = index % 2 === 0;
  const isExperienced = index % 3 === 0;
  const knowsScala = index % 11 === 0;
  const knowsPhp = index % 7 === 0;
  const noise = 1 + ((index % 13) - 6) / 100;
  return {
    country: isRichCountry ? 'A' : 'B',
    role: 'Developer',
    experienceYears: isExperienced ? 20 : 3,
    isManager: false,
    pay:
      (isRichCountry ? 100_000 : 30_000) *
      (isExperienced ? 1.5 : 1) *
      (knowsScala ? 1.2 : 1) *
      (knowsPhp ? 0.9 : 1) *
      (index === 1 ? 2 : noise),
    skills: [
      isRichCountry && 'Java',
      isExperienced && 'Perl',
      knowsScala && 'Scala',
      knowsPhp && 'PHP',
      index === 1 && 'Zig',
    ].filter(Boolean),
  };
});
const premiums = fitPremiums(respondents);

it('measures a premium and shrinks it toward 0', () => {
  expect(premiums.Scala).toBeGreaterThan(10);
  expect(premiums.Scala).toBeLessThan(20);
});

it.each([
  ['country', 'Java'],
  ['experience', 'Perl'],
])('controls for %s', (_control, skill) => {
  expect(premiums[skill] ?? 0).toBeLessThan(1);
});

it('gives no negative premium', () => {
  expect(premiums).not.toHaveProperty('PHP');
});

it('gives no premium to a rare skill', () => {
  expect(premiums).not.toHaveProperty('Zig');
});

it('caps the sum at 15%', () => {
  expect(sumPremiums({ Go: 12, Rust: 8 }, ['Go', 'Rust'])).toBe(15);
});

it('adds only the first ten skills', () => {
  expect(sumPremiums({ K: 5 }, [...'ABCDEFGHIJK'])).toBe(0);
});

it('lowers the error of held-out respondents', () => {
  const predictions = crossValidate(respondents);
  expect(measureAccuracy(predictions, row => row.premiumPercent).meanLogErrorPercent).toBeLessThan(
    measureAccuracy(predictions, () => 0).meanLogErrorPercent,
  );
});
