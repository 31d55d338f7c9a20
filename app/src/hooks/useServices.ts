import { createContext } from 'react';

import type { DeviceServices } from '../services/deviceServices';
import type { ReadCache } from '../services/reads/ReadCache';
import { useRequiredContext } from './useRequiredContext';

export interface AppServices extends DeviceServices {
  readCache: ReadCache;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
