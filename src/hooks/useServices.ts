import { createContext, use, useState } from 'react';
import type { Services } from '@/src/services/Services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}

/**
 * Returns `existingId`, or else a new id, for the life of the caller. Each submission of a form then
 * sends the same id, so the server recognizes a retry.
 */
export function useStableId(existingId?: string): string {
  const { createId } = useServices();
  const [id] = useState(() => existingId ?? createId());
  return id;
}
