import type { Dataset } from '../api/generated';
import { useServices } from '../context/ServicesContext';

export function useDataset(): Dataset {
  return useServices().bundledDataset;
}
