import type { AppRole, Invoice } from '@/domain';
import { useSession } from '@/src/hooks/useSession';

/** Returns `null` outside the invoice's organization, where its missions and receipts cannot be read. */
export function useInvoiceRole({ logisticsOrgId }: Invoice): AppRole | null {
  const { activeRole } = useSession();
  return activeRole?.membership.organizationId === logisticsOrgId ? activeRole.appRole : null;
}
