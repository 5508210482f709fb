import { act, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { bundledDataset } from '../src/services/bundledDataset';
import { createDemoDevice } from './createDemoDevice';
import { WINDOW_METRICS } from './renderApp';

it('does not read the dataset before Home is drawn', async () => {
  const earlyReads = [];
  const observedDataset = new Proxy(bundledDataset, {
    get(dataset, fileName) {
      if (!screen.queryByRole('button', { name: 'Home' })) earlyReads.push(fileName);
      return dataset[fileName];
    },
  });
  const services = { ...(await createDemoDevice()).services, bundledDataset: observedDataset };

  render(<App services={services} windowMetrics={WINDOW_METRICS} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.getByText(/Software Engineer · Chicago/)).toBeOnTheScreen();
  expect(earlyReads).toEqual([]);
});
