import { useState } from 'react';
import { useServices } from './useServices';

/**
 * Returns `existingId`, or else a new id, for the life of the caller. Each submission of a form then
 * sends the same id, so the server recognizes a retry.
 */
export function useStableId(existingId?: string): string {
  const { createId } = useServices();
  const [id] = useState(() => existingId ?? createId());
  return id;
}
