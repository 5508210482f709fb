import { createContext, useContext } from 'react';
import type { Runtime } from '../redux/createRuntime';
import type { Services } from '../services/types';

export const ServicesContext = createContext<(Services & Runtime) | null>(null);

export function useServices(): Services & Runtime {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
