import type { Page } from '@playwright/test';
import { buildOfferRecord, jakarta } from '../../test/offerFactories';
import { openTab, pressButton } from './app';

export const chooseOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

/** The first is the annual table's column, and the last is the year-by-year table's. */
export const findColumns = (page: Page, company: string) =>
  page.getByRole('group', { name: new RegExp(`^${company},`) });

export async function compareAllOffers(page: Page) {
  await openTab(page, 'Offers');
  await pressButton(page, 'Select all');
  await pressButton(page, /^Compare \d+ offers$/);
}

export const buildLongOfferRecords = () =>
  Array.from({ length: 10 }, (_, index) =>
    buildOfferRecord(`offer-${index}`, {
      company: `PT Teknologi Nusantara Digital Internasional Sejahtera Abadi Tbk ${index + 1}`,
      cityId: jakarta.id,
      currency: 'IDR',
      base: String(1_250_000_000 + index * 75_000_000),
      bonusValue: '12.5',
      equityAnnual: '240000000',
      signingBonus: '100000000',
      perks: [{ name: 'Meals', value: '36000000' }],
    }),
  );
