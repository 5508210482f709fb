import { render, screen, userEvent } from '@testing-library/react-native';
import { App } from '../App';
import { buildProDemoRecords } from '../dev/demo';
import { bundledDataset } from '../src/services/bundledDataset';
import { createSignedInDevice } from './createTestDevice';
import { buildPage } from './httpStub';
import { WINDOW_METRICS } from './renderApp';

async function createDemoServices() {
  const device = await createSignedInDevice({ DocumentView: () => null });
  const updatedAt = device.clock.now.toISOString();
  const records = buildProDemoRecords().map((record, index) => ({
    ...record,
    updatedAt,
    revision: index + 1,
  }));
  device.handlers['GET /sync'] = () => buildPage(records, records.length);
  await device.sync.syncNow();
  await device.flushStorage();
  return device.services;
}

// React Native's renderer rejects what the browser preview accepts, such as text outside <Text>.
it.each([
  ['Home', /Software Engineer · Chicago/],
  ['Estimates', /San Francisco/],
  ['Resumes', /General resume/],
  ['Offers', /Harbor Labs/],
  ['Settings', /a@example.com/],
])('renders the %s tab with the native components', async (tabName, expectedText) => {
  render(<App services={await createDemoServices()} windowMetrics={WINDOW_METRICS} />);

  await userEvent.press(await screen.findByRole('tab', { name: tabName }, { timeout: 20_000 }));

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
});

it('does not read the dataset before Home is drawn', async () => {
  const earlyReads = [];
  const observedDataset = new Proxy(bundledDataset, {
    get(dataset, fileName) {
      if (!screen.queryByRole('tab', { name: 'Home' })) earlyReads.push(fileName);
      return dataset[fileName];
    },
  });
  const services = { ...(await createDemoServices()), bundledDataset: observedDataset };

  render(<App services={services} windowMetrics={WINDOW_METRICS} />);
  await screen.findByText(/Software Engineer · Chicago/, {}, { timeout: 20_000 });

  expect(earlyReads).toEqual([]);
});
