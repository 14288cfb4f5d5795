import type { Organization } from '@/domain';
import { Avatar, Pill } from '@/src/components/ui';
import { DirectoryRow } from './directoryList';

export function ClientRow({ client, onPress }: { client: Organization; onPress: () => void }) {
  const isArchived = client.archivedAt !== null;
  return (
    <DirectoryRow
      title={client.name}
      subtitle={client.address ?? undefined}
      subtitleLineCount={1}
      leading={<Avatar name={client.name} color={isArchived ? 'textMuted' : 'periwinkle'} />}
      trailing={isArchived ? <Pill label="Archived" color="textMuted" /> : undefined}
      onPress={onPress}
    />
  );
}
