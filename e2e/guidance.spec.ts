import { exhaustAiQuota, getRemainingDraftCount, setAiBehavior } from './support/ai';
import {
  expect,
  findButton,
  findText,
  openSignedInApp,
  openTab,
  pressButton,
  setBehavior,
  test,
} from './support/app';
import { buildEstimateRecord, openEstimate } from './support/negotiation';
import { chooseOption } from './support/offers';

async function openGuidance(page, options = {}) {
  const account = await openEstimate(page, options);
  await pressButton(page, /^Career guidance/);
  return account;
}

test('opening guidance saves the estimate first, and counts it once', async ({ page }) => {
  await openSignedInApp(page);
  await pressButton(page, 'Check my pay');
  await pressButton(page, 'See my estimate');
  await expect(findText(page, /^Both options save this estimate first/)).toBeVisible();
  await pressButton(page, /^Career guidance/);
  await expect(findText(page, 'Estimate saved')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Negotiation script/);
  await pressButton(page, 'Back');
  await pressButton(page, 'Done');
  await expect(findText(page, '2/3 estimates left')).toBeVisible();
});

test('a saved plan keeps its checked steps after its estimate is deleted', async ({ page }) => {
  const { listServerRecords } = await openGuidance(page);
  await pressButton(page, 'Suggest my steps');
  await page.getByRole('checkbox').first().click();
  await pressButton(page, 'Save plan');
  await page.getByRole('checkbox').last().click();
  await expect
    .poll(async () =>
      (await listServerRecords('guidance'))[0]?.data.steps.filter(step => step.isDone),
    )
    .toHaveLength(2);

  await pressButton(page, 'Back');
  await pressButton(page, 'Delete');
  await openTab(page, 'Estimates');
  await chooseOption(page, 'Plans');
  await pressButton(page, /^Senior Registered Nurse/);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await pressButton(page, 'Delete');
  await expect(findText(page, 'No saved plans')).toBeVisible();
});

test('the next tier opens from Home offline, where the steps need a connection', async ({
  page,
}) => {
  await openSignedInApp(page, { records: [buildEstimateRecord({ currentBase: '400000' })] });
  await setBehavior(page, 'network', 'offline');
  await pressButton(page, /^Next tier: Senior/);
  await expect(findText(page, 'Senior Registered Nurse')).toBeVisible();
  await expect(findText(page, 'Already above')).toBeVisible();
  await expect(findText(page, 'Needs a connection')).toBeVisible();
  await expect(findButton(page, 'Suggest my steps')).toBeDisabled();
});

test('timed-out or invented steps count nothing, and Retry delivers them', async ({ page }) => {
  const { email, client } = await openGuidance(page);
  await setAiBehavior(email, { behavior: 'hang', timeoutMs: 200 });
  await pressButton(page, 'Suggest my steps');
  await expect(findText(page, /^The draft took too long/)).toBeVisible();
  await setAiBehavior(email, { behavior: 'invent' });
  await pressButton(page, 'Retry');
  await expect(findText(page, /^The draft added facts/)).toBeVisible();

  await setAiBehavior(email);
  await pressButton(page, 'Retry');
  await expect(findButton(page, 'Save plan')).toBeVisible();
  expect(await getRemainingDraftCount(client)).toBe(4);
});

test('a Pro user with no drafts left sees the reset time', async ({ page }) => {
  await exhaustAiQuota(await openGuidance(page, { isPro: true }));
  await pressButton(page, 'Suggest my steps');
  await expect(
    findText(page, /^You’ve used today’s 100 AI drafts. They reset on .+ at \d\d:\d\d/),
  ).toBeVisible();
});

test('related jobs that pay more are listed offline', async ({ page }) => {
  await openSignedInApp(page, { records: [buildEstimateRecord({ currentBase: '90000' })] });
  await setBehavior(page, 'network', 'offline');
  await pressButton(page, /^Next tier: Senior/);
  await expect(findText(page, 'Related jobs that pay more')).toBeVisible();
});
