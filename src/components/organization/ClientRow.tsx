import type { Organization } from '@/domain';
import { Avatar, ListCard, ListRow } from '@/src/components/ui';

export function ClientRow({ client, onPress }: { client: Organization; onPress: () => void }) {
  return (
    <ListCard>
      <ListRow
        title={client.name}
        subtitle={client.address ?? undefined}
        leading={<Avatar name={client.name} color="periwinkle" />}
        onPress={onPress}
      />
    </ListCard>
  );
}
