import { useState } from 'react';
import type { Fleet } from '@/domain';
import { useFleets } from '@/src/components/fleet/fleetOptions';
import { FleetSheet } from '@/src/components/fleet/FleetSheet';
import {
  ActionBar,
  Button,
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  NavHeader,
  QueryBoundary,
  Screen,
  Section,
} from '@/src/components/ui';
import type { ScreenProps } from '@/src/navigation/Stack';

function FleetRows({ fleets, onEdit }: { fleets: Fleet[]; onEdit: (fleet: Fleet) => void }) {
  if (fleets.length === 0) {
    return (
      <EmptyState
        icon="albums-outline"
        title="No fleets yet"
        message="Group your vehicles by branch, site or type."
      />
    );
  }
  return (
    <ListCard>
      {fleets.map((fleet) => (
        <ListRow
          key={fleet.id}
          title={fleet.name}
          leading={<IconTile icon="albums-outline" />}
          onPress={() => onEdit(fleet)}
        />
      ))}
    </ListCard>
  );
}

export function ManageFleetsScreen({ navigation, route }: ScreenProps<'ManageFleets'>) {
  const { organizationId } = route.params;
  const result = useFleets(organizationId);
  const [sheet, setSheet] = useState<{ fleet?: Fleet } | null>(null);

  return (
    <Screen
      header={<NavHeader title="Manage fleets" />}
      footer={
        <ActionBar>
          <Button label="New fleet" icon="add" onPress={() => setSheet({})} />
        </ActionBar>
      }
    >
      <Section title="Vehicles">
        <ListCard>
          <ListRow
            title="Import vehicles"
            subtitle="From a CSV or Excel file"
            leading={<IconTile icon="cloud-upload-outline" color="success" />}
            onPress={() => navigation.navigate('ImportVehicles', { organizationId })}
          />
          <ListRow
            title="Archived vehicles"
            subtitle="Sold or returned, with their history"
            leading={<IconTile icon="archive-outline" color="violet" />}
            onPress={() => navigation.navigate('ArchivedVehicles', { organizationId })}
          />
        </ListCard>
      </Section>
      <Section title="Fleets" count={result.data?.length}>
        <QueryBoundary result={result} subject="fleets">
          {(fleets) => <FleetRows fleets={fleets} onEdit={(fleet) => setSheet({ fleet })} />}
        </QueryBoundary>
      </Section>
      {sheet && (
        <FleetSheet
          organizationId={organizationId}
          fleet={result.data?.find(({ id }) => id === sheet.fleet?.id) ?? sheet.fleet}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
