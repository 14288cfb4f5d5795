import { getRequestRefusal, type Organization } from '@/domain';
import { Button, Notice, useAction, useOverlays } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryOrganization } from '@/src/store/queries/sessionQueries';

const REFUSAL_TITLES = {
  company_closed: 'Your transport company has closed its account',
  client_archived: 'Your transport company has archived this account',
};

/** Returns why the active client organization cannot request transfers, or `null`. */
export function useRequestRefusal() {
  const { data: client } = useDocument(
    queryOrganization(useActiveRole().membership.organizationId),
  );
  return client ? getRequestRefusal(client) : null;
}

/** Tells a client's members that they can no longer request transfers. */
export function RequestRefusalNotice() {
  const refusal = useRequestRefusal();
  if (!refusal) return null;
  return (
    <Notice
      color="warning"
      icon="archive"
      title={REFUSAL_TITLES[refusal]}
      message="You can’t request transfers. Past transfers, reports and invoices stay here."
    />
  );
}

/** For dispatchers. It archives `client`, or says that it is archived and restores it. */
export function ArchiveClientControl({ client }: { client: Organization }) {
  const { confirm, showSuccess } = useOverlays();
  const archiveClient = useCallable('archiveClient');
  const restore = useAction(async () => {
    await archiveClient({ organizationId: client.id, isArchived: false });
    showSuccess('Client restored');
  });
  const archive = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Archive ${client.name}?`,
      message:
        'They can no longer request transfers. Their history and invoices stay, and you can restore them.',
      confirmLabel: 'Archive',
    });
    if (!isConfirmed) return;
    await archiveClient({ organizationId: client.id, isArchived: true });
    showSuccess('Client archived');
  });

  if (client.archivedAt === null) {
    return (
      <Button
        label="Archive client"
        icon="archive-outline"
        variant="secondary"
        size="small"
        isLoading={archive.isRunning}
        onPress={archive.run}
      />
    );
  }
  return (
    <Notice
      color="warning"
      icon="archive"
      title="Archived"
      message="This client can’t request transfers."
    >
      <Button
        label="Restore client"
        variant="secondary"
        size="small"
        isLoading={restore.isRunning}
        onPress={restore.run}
      />
    </Notice>
  );
}
