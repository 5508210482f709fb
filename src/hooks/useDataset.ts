import { useSyncExternalStore } from 'react';
import type { Dataset } from '../api/generated';
import { useServices } from '../context/ServicesContext';

/** The newest dataset on the device. Each of its files is parsed on first use. */
export function useDataset(): Dataset {
  const { datasetStore } = useServices();
  return useSyncExternalStore(datasetStore.subscribe, datasetStore.getDataset);
}
