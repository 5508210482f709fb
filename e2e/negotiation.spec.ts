import { buildFixtureDataset } from '../test/factories';
import { buildOfferRecord } from '../test/offerFactories';
import { buildJob, buildResume } from '../test/resumeFactories';
import {
  exhaustAiQuota,
  findDraftingStatus,
  getRemainingDraftCount,
  setAiBehavior,
} from './support/ai';
import {
  buildProfileRecord,
  expect,
  findButton,
  findInput,
  findText,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  test,
} from './support/app';
import { buildEstimateRecord, chooseFromSheet, openEstimate } from './support/negotiation';
import { chooseOption, compareAllOffers } from './support/offers';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const readClipboard = page => page.evaluate(() => navigator.clipboard.readText());

async function openScriptForm(page, options = {}) {
  const account = await openEstimate(page, options);
  await pressButton(page, /^Negotiation script/);
  return account;
}

async function changeAnchor(page, fieldLabel, text) {
  await pressButton(page, 'Edit the amount to ask for');
  await findInput(page, fieldLabel).fill(text);
  await pressButton(page, 'Use this number');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('a script for an offer draws on the chosen achievement and competing offer, and is copied', async ({
  page,
}) => {
  const resume = buildResume({ experience: [buildJob({ bullets: ['Cut falls by 18%'] })] });
  await openScriptForm(page, {
    records: [
      buildEstimateRecord(),
      buildOfferRecord('Acme'),
      buildOfferRecord('Bayview', { cityId: 'usa-ca-san-francisco', base: '118000' }),
      { type: 'resume', id: 'resume-1', data: resume },
    ],
  });
  await expect(findText(page, /^\$20,000 above the offer/)).toBeVisible();
  await chooseFromSheet(page, 'Competing offer', 'Offer from Bayview');
  await pressButton(page, /^Achievements:/);
  await page.getByRole('checkbox', { name: 'Cut falls by 18%' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await pressButton(page, 'Write my script');

  await pressButton(page, 'Copy “Why”');
  expect(await readClipboard(page)).toMatch(/Bayview with a base of \$118,000.*Cut falls by 18%/);
  await changeAnchor(page, 'Base pay to ask for', '125k');
  await pressButton(page, 'Copy all');
  expect(await readClipboard(page)).toMatch(
    /^Opener\n.*Acme.*\$125,000.*percentile is \$120,000.*Close\n/s,
  );
});

test('a raise is edited as a percentage, and the saved script outlives its estimate offline', async ({
  page,
}) => {
  const { listServerRecords } = await openScriptForm(page);
  await expect(findText(page, /^9\.1% raise on \$110,000/)).toBeVisible();
  await changeAnchor(page, 'Raise', '10');
  await pressButton(page, 'Write my script');
  await pressButton(page, 'Save script');
  await pressButton(page, 'Edit “Close”');
  await findInput(page, 'Close').fill('Let’s talk on Friday.');
  await expect
    .poll(async () => (await listServerRecords('script'))[0]?.data)
    .toMatchObject({ anchorAmount: '121000', sections: { close: 'Let’s talk on Friday.' } });

  await setBehavior(page, 'network', 'offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Delete');
  await openTab(page, 'Estimates');
  await chooseOption(page, 'Scripts');
  await pressButton(page, /^Pay raise: Registered Nurse/);
  await expect(findText(page, /base salary of \$121,000/)).toBeVisible();
  await pressButton(page, 'Delete');
  await expect(findText(page, 'No saved scripts')).toBeVisible();
});

test('going back from an unsaved script offers to save it', async ({ page }) => {
  const { listServerRecords } = await openScriptForm(page);
  await pressButton(page, 'Write my script');
  await expect(findButton(page, 'Save script')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Save and leave');

  await expect(findText(page, 'Your estimate')).toBeVisible();
  await expect.poll(() => listServerRecords('script')).toHaveLength(1);
});

test('a cancelled, timed-out or failed script counts nothing, and Retry delivers it', async ({
  page,
}) => {
  const { email, client } = await openScriptForm(page);
  await setAiBehavior(email, { behavior: 'hang' });
  await pressButton(page, 'Write my script');
  await expect(findDraftingStatus(page)).toBeVisible();
  await pressButton(page, 'Cancel');

  await setAiBehavior(email, { behavior: 'hang', timeoutMs: 200 });
  await pressButton(page, 'Write my script');
  await expect(findText(page, /^The draft took too long/)).toBeVisible();
  await setAiBehavior(email, { behavior: 'fail' });
  await pressButton(page, 'Retry');
  await expect(findText(page, /^We can’t write drafts right now/)).toBeVisible();

  await setAiBehavior(email);
  await pressButton(page, 'Retry');
  await expect(findButton(page, 'Save script')).toBeVisible();
  expect(await getRemainingDraftCount(client)).toBe(4);
});

test('a free user with no drafts left gets the Paywall', async ({ page }) => {
  await exhaustAiQuota(await openEstimate(page));
  await pressButton(page, /^Negotiation script/);
  await expect(findText(page, '0 of 5 AI drafts left this month')).toBeVisible();
  await pressButton(page, 'Write my script');
  await expect(findButton(page, 'Continue with Annual')).toBeVisible();
});

test('an offer in a city without an estimate leads to one, and another city’s is labelled', async ({
  page,
}) => {
  const { cities, currencies, wages, skills } = buildFixtureDataset();
  await openSignedInApp(page, {
    dataset: { cities, currencies, wages, skills },
    records: [buildEstimateRecord(), buildOfferRecord('Acme', { cityId: 'usa-il-peoria' })],
  });
  await openTab(page, 'Offers');
  await pressButton(page, 'Actions for Acme');
  await pressButton(page, 'Write a negotiation script');
  await pressButton(page, 'Get the estimate');
  await expect(findText(page, /^\$8,000 above the offer/)).toBeVisible();
  await chooseFromSheet(page, 'Market figures', 'Chicago');
  await expect(findText(page, /^These market figures are for Chicago, not Peoria/)).toBeVisible();
});

test('an estimate for an offer’s city leaves the Pay IQ on Home unchanged', async ({ page }) => {
  const { cities, currencies, wages, skills } = buildFixtureDataset();
  await openSignedInApp(page, {
    dataset: { cities, currencies, wages, skills },
    records: [
      buildProfileRecord({ currentBase: '110000' }),
      buildEstimateRecord(),
      buildOfferRecord('Acme', { cityId: 'usa-il-peoria' }),
    ],
  });
  await openTab(page, 'Offers');
  await pressButton(page, 'Actions for Acme');
  await pressButton(page, 'Write a negotiation script');
  await pressButton(page, 'Get the estimate');
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await expect(
    findText(page, /above the median for Registered Nurse jobs in Chicago/),
  ).toBeVisible();
});

test('Compare opens the script of the best offer, which turns to other terms above P75', async ({
  page,
}) => {
  const records = [
    buildEstimateRecord(),
    buildOfferRecord('Acme'),
    buildOfferRecord('Bayview', { base: '150400' }),
  ];
  await openSignedInApp(page, { records });
  await compareAllOffers(page);
  await pressButton(page, 'Write a negotiation script');
  await pressButton(page, 'Write my script');
  await expect(findText(page, /\$151,000, I'd like to focus on the rest/)).toBeVisible();
  await expect(findText(page, /^This offer is already in the market’s top quarter/)).toBeVisible();
});
