import { useSession } from '../../hooks/useSession';

/** A former driver has no Invoices tab, and still needs their invoices. */
export function useIsFormerDriver(): boolean {
  return useSession().memberships.some(({ status, canDrive }) => status === 'removed' && canDrive);
}
