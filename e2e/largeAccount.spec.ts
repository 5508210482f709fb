import { buildEstimate } from '../test/factories';
import { buildOffer } from '../test/offerFactories';
import { buildResume } from '../test/resumeFactories';
import { expect, findText, openSignedInApp, openTab, test } from './support/app';

/** A list shows under 10 rows, and keeps a few more mounted on each side. */
const MAX_MOUNTED_ROW_COUNT = 30;

const lists = [
  { tab: 'Estimates', type: 'estimate', count: 2000, build: title => buildEstimate({ title }) },
  { tab: 'Resumes', type: 'resume', count: 100, build: name => buildResume({ name }) },
  { tab: 'Offers', type: 'offer', count: 300, build: company => buildOffer({ company }) },
];

const records = lists.flatMap(({ type, count, build }) =>
  Array.from({ length: count }, (_, index) => ({
    type,
    id: `${type}-${index}`,
    data: build(`Sample ${type} ${index}`),
    updatedAt: '2027-01-05T12:00:00.000Z',
    revision: 1,
  })),
);

test('the three lists of a large account mount only the rows near the screen', async ({ page }) => {
  // The records are added to the first pull, because 2,400 pushes would take most of a minute.
  await page.route('**/api/sync?since=0', async route => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, records: [...json.records, ...records] } });
  });
  await openSignedInApp(page, { isPro: true });

  for (const { tab, type, count } of lists) {
    await openTab(page, tab);
    await expect(findText(page, new RegExp(`^${count} `))).toBeVisible();
    const rows = page.getByText(new RegExp(`^Sample ${type} \\d+$`));
    await expect(rows.filter({ visible: true }).first()).toBeVisible();
    expect(await rows.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
  }
});
