import { createContext, useContext } from 'react';

import type { ApiClient } from '@/lib/api/client';
import type { Services } from '@/lib/services/services';

export type ServicesWithApi = Services & { api: ApiClient };

export const ServicesContext = createContext<ServicesWithApi | null>(null);

export function useServices(): ServicesWithApi {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext provider');
  return services;
}

export function useApi(): ApiClient {
  return useServices().api;
}
