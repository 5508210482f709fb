import {
  expect,
  findButton,
  findInput,
  findText,
  pressButton,
  setBehavior,
  test,
} from './support/app';
import { NURSE_POSTING, openResume } from './support/resume';

const readScore = async page => parseInt(await findText(page, /^\d+% match$/).innerText(), 10);

test('a posting is matched offline, and kept with the resume', async ({ page }) => {
  const { readServerResume } = await openResume(page);
  await setBehavior(page, 'network', 'offline');
  await pressButton(page, /^Job match/);
  await findInput(page, 'Job posting').fill(NURSE_POSTING);
  await pressButton(page, 'See my match');
  await expect(findText(page, 'Triage')).toBeVisible();
  await expect(findButton(page, 'Add Triage')).toHaveCount(0);
  await expect(findButton(page, 'Add Phlebotomy')).toBeVisible();

  await setBehavior(page, 'network', 'online');
  await expect.poll(async () => (await readServerResume())?.jobPosting).toBe(NURSE_POSTING);
});

test('a missing skill is added only after the user confirms having it', async ({ page }) => {
  const { readServerResume } = await openResume(page, { jobPosting: NURSE_POSTING });
  await pressButton(page, /^Job match/);
  const firstScore = await readScore(page);
  await pressButton(page, 'Add Telemetry');
  await pressButton(page, 'No, leave it out');
  await pressButton(page, 'Add Phlebotomy');
  await pressButton(page, 'Yes, I have it');

  await expect.poll(() => readScore(page)).toBeGreaterThan(firstScore);
  await expect
    .poll(async () => (await readServerResume())?.skills[0].keywords)
    .toEqual(['Triage', 'Wound care', 'Phlebotomy']);
});
