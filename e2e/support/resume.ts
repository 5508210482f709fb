import type { Page } from '@playwright/test';
import { buildResume } from '../../test/resumeFactories';
import { findText, openSignedInApp, openTab, pressButton } from './app';

/** Signs in to an account with one resume, and opens its editor. */
export async function openResume(page: Page, overrides = {}) {
  const data = buildResume(overrides);
  const account = await openSignedInApp(page, { records: [{ type: 'resume', id: 'a', data }] });
  await openTab(page, 'Resumes');
  await findText(page, data.name).click();
  const readServerResume = async () => (await account.listServerRecords('resume'))[0]?.data;
  return { ...account, readServerResume };
}

/** Signs in to an account without a resume, and opens the import from Home. */
export async function openImport(page: Page) {
  const account = await openSignedInApp(page);
  await pressButton(page, 'New resume');
  await pressButton(page, /^Import your resume/);
  return account;
}

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const chooserEvent = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose a file/);
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await chooserEvent).setFiles(file);
}

export const NURSE_POSTING = `ICU Registered Nurse

Requirements
- Experience with triage, wound care and telemetry
- Current ACLS and BLS
- Charting in Epic or Cerner

Nice to have
- Phlebotomy`;

export const LONG_BULLET =
  'Opened 3 warehouses in 14 months, each on budget and with a full team hired before its first delivery. Cut late shipments by 32% by rebuilding the night schedule together with the drivers and their union.';

/** Has 16 jobs, a bullet of over 200 characters, and two texts that no section holds. */
export const OVERFULL_JSON_RESUME = JSON.stringify({
  basics: { name: 'Zoë Example', label: 'Operations Manager', email: 'zoe@example.com' },
  work: Array.from({ length: 16 }, (_, index) => ({
    position: 'Site Manager',
    name: `Employer ${index + 1}`,
    startDate: `${2025 - index}-01`,
    endDate: `${2025 - index}-12`,
    highlights: index === 0 ? [LONG_BULLET] : [],
  })),
  interests: [{ name: 'Forklift safety' }],
  references: [{ reference: 'Available on request' }],
});
