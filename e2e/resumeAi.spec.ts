import { buildJob } from '../test/resumeFactories';
import {
  exhaustAiQuota,
  findDraftingStatus,
  getRemainingDraftCount,
  setAiBehavior,
} from './support/ai';
import {
  expect,
  findButton,
  findInput,
  findText,
  pressButton,
  setBehavior,
  test,
} from './support/app';
import { openResume } from './support/resume';

const SUMMARY = 'Nurse with 7 years in intensive care.';
const ledTeam = { experience: [buildJob({ bullets: ['Led team'] })] };

test('Write summary needs a connection, and uses no quota without one @check-10', async ({
  page,
}) => {
  const { client } = await openResume(page);
  await setBehavior(page, 'network', 'offline');
  await pressButton(page, 'Write summary');
  await expect(findText(page, 'Needs a connection')).toBeVisible();
  expect(await getRemainingDraftCount(client)).toBe(5);
});

test('an accepted summary can be undone', async ({ page }) => {
  await openResume(page);
  await pressButton(page, 'Write summary');
  await expect(findText(page, '4 of 5 AI drafts left this month')).toBeVisible();
  await pressButton(page, 'Use draft');
  await expect(findInput(page, 'Summary')).toHaveValue(/^Charge Nurse/);
  await pressButton(page, 'Undo');
  await expect(findInput(page, 'Summary')).toHaveValue(SUMMARY);
});

test('Improve asks for a number, and the draft uses it', async ({ page }) => {
  await openResume(page, ledTeam);
  await pressButton(page, 'Improve Bullet 1');
  await findInput(page, 'Can you put a number on it?').fill('12 nurses');
  await pressButton(page, 'Write draft');
  await pressButton(page, 'Use draft');
  await expect(findInput(page, 'Bullet 1')).toHaveValue(/^Led a team.*12 nurses/);
});

test('Improve shortens a bullet of over 200 characters', async ({ page }) => {
  const bullet = `Trained 12 nurses${' and mentored their colleagues'.repeat(10)}`;
  await openResume(page, { experience: [buildJob({ bullets: [bullet] })] });
  await pressButton(page, 'Improve Bullet 1');
  await pressButton(page, 'Use draft');
  await expect(findInput(page, 'Bullet 1')).toHaveValue(/^Trained 12 nurses.{0,183}$/);
});

test('Undo keeps text that was typed after the draft', async ({ page }) => {
  await openResume(page);
  await pressButton(page, 'Improve Bullet 1');
  await pressButton(page, 'Use draft');
  await expect(findInput(page, 'Bullet 1')).toHaveValue(/^Reduced/);
  await findInput(page, 'Bullet 1').fill('Hired 9 nurses');
  await pressButton(page, 'Undo');
  await expect(findText(page, /we kept your latest version/)).toBeVisible();
  await expect(findInput(page, 'Bullet 1')).toHaveValue('Hired 9 nurses');
});

test('a draft with invented numbers is refused, and uses no quota', async ({ page }) => {
  const { email, client } = await openResume(page, ledTeam);
  await setAiBehavior(email, { behavior: 'invent' });
  await pressButton(page, 'Improve Bullet 1');
  await pressButton(page, 'Skip');
  await expect(findText(page, /^The draft added facts you didn’t give/)).toBeVisible();
  await pressButton(page, 'Close');
  await expect(findInput(page, 'Bullet 1')).toHaveValue('Led team');
  expect(await getRemainingDraftCount(client)).toBe(5);
});

test('Retry follows a timeout and a failure, and only the delivered draft counts', async ({
  page,
}) => {
  const { email, client } = await openResume(page);
  await setAiBehavior(email, { behavior: 'hang', timeoutMs: 300 });
  await pressButton(page, 'Write summary');
  await expect(findText(page, /^The draft took too long/)).toBeVisible();
  await setAiBehavior(email, { behavior: 'fail' });
  await pressButton(page, 'Retry');
  await expect(findText(page, /^We can’t write drafts right now/)).toBeVisible();
  await setAiBehavior(email);
  await pressButton(page, 'Retry');
  await pressButton(page, 'Keep original');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(findInput(page, 'Summary')).toHaveValue(SUMMARY);
  expect(await getRemainingDraftCount(client)).toBe(4);
});

test('Cancel ends a request that hangs, and uses no quota', async ({ page }) => {
  const { email, client } = await openResume(page);
  await setAiBehavior(email, { behavior: 'hang' });
  await pressButton(page, 'Improve Bullet 1');
  await expect(findDraftingStatus(page)).toBeVisible();
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect.poll(() => getRemainingDraftCount(client)).toBe(5);
});

test('a free user without drafts gets the Paywall, and then the reset date', async ({ page }) => {
  await exhaustAiQuota(await openResume(page));
  await pressButton(page, 'Write summary');
  await expect(findButton(page, /^Restore/)).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await pressButton(page, 'Close');
  await expect(findText(page, /^You’ve used your 5 free AI drafts/)).toBeVisible();
});
