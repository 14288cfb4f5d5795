import { toSearchKey, type Organization } from '@/domain';
import { useOverlays } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryClientOrganizations } from '@/src/store/queries/organizationQueries';

/** A dispatcher's clients, without the archived ones. */
export function useActiveClients() {
  const { logisticsOrgId } = useActiveRole().membership;
  const result = useDocuments(queryClientOrganizations(logisticsOrgId));
  return { ...result, data: result.data?.filter(({ archivedAt }) => archivedAt === null) };
}

/** Returns a function that asks a dispatcher before a client gets the name of another one. */
export function useClientNameCheck(clientId: string) {
  const { confirm } = useOverlays();
  const { membership, appRole } = useActiveRole();
  const { data: clients } = useDocuments(
    appRole === 'dispatcher' ? queryClientOrganizations(membership.logisticsOrgId) : null,
  );

  return async (name: string): Promise<boolean> => {
    const hasSameName = (client: Organization) =>
      client.id !== clientId && toSearchKey(client.name) === toSearchKey(name);
    const namesake = clients?.find(hasSameName);
    if (!namesake) return true;
    return confirm({
      title: `You already have ${namesake.name}`,
      message:
        namesake.archivedAt === null
          ? 'Two clients with one name are easy to mix up on requests and invoices.'
          : 'That client is archived. You can restore it in Manage, with its fleet and history.',
      confirmLabel: 'Use this name anyway',
      cancelLabel: 'Go back',
    });
  };
}
