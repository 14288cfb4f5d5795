import { useState } from 'react';
import { MAX_IMPORT_ROW_COUNT } from '@/domain';
import { toFleetOptions, useFleets } from '@/src/components/fleet/fleetOptions';
import { ImportActionBar } from '@/src/components/fleet/import/ImportActionBar';
import { ImportPreviewList } from '@/src/components/fleet/import/ImportPreviewList';
import { useVehicleImport } from '@/src/components/fleet/import/useVehicleImport';
import {
  Card,
  DetailRow,
  Divider,
  EmptyState,
  NavHeader,
  PickerField,
  Screen,
  Section,
  SelectField,
  Text,
} from '@/src/components/ui';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import type { ScreenProps } from '@/src/navigation/Stack';

function ImportInstructions() {
  return (
    <>
      <EmptyState
        icon="document-attach-outline"
        title="Bring your fleet list"
        message={`A CSV or Excel file with up to ${MAX_IMPORT_ROW_COUNT.toLocaleString()} vehicles. You’ll check it before anything is added.`}
      />
      <Section title="Columns">
        <Card>
          <DetailRow label="Required" value="Plate, Make, Model" />
          <DetailRow label="Optional" value="VIN, Colour, Fuel, Plate country" />
          <Divider />
          <Text variant="label" color="textMuted">
            Any order works, and so do headings like Registration, Immatriculation or Kennzeichen.
            Vehicles you already have are skipped.
          </Text>
        </Card>
      </Section>
    </>
  );
}

export function ImportVehiclesScreen({ route }: ScreenProps<'ImportVehicles'>) {
  const { organizationId } = route.params;
  const closeScreen = useCloseScreen();
  const fleets = useFleets(organizationId).data ?? [];
  const [selectedFleetId, setSelectedFleetId] = useState<string>();
  const vehicleImport = useVehicleImport(organizationId, closeScreen);
  const { file, fileSelection } = vehicleImport;
  const fleetId = selectedFleetId ?? fleets[0]?.id ?? null;

  return (
    <Screen
      header={<NavHeader title="Import vehicles" />}
      isScrollable={!file}
      footer={
        <ImportActionBar {...vehicleImport} organizationId={organizationId} fleetId={fleetId} />
      }
    >
      {file ? (
        <ImportPreviewList
          preview={file}
          header={
            <>
              <PickerField
                label="File"
                icon="document-text-outline"
                text={file.fileName}
                onPress={fileSelection.run}
              />
              {fleetId !== null && (
                <SelectField
                  label="Into fleet"
                  icon="albums-outline"
                  options={toFleetOptions(fleets)}
                  value={fleetId}
                  onChange={setSelectedFleetId}
                />
              )}
            </>
          }
        />
      ) : (
        <ImportInstructions />
      )}
    </Screen>
  );
}
