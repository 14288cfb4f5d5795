import { useState } from 'react';
import { NavHeader, PickerField, Screen, SelectField } from '../../components/ui';
import { toFleetOptions } from '../../components/vehicle/toFleetOptions';
import { ImportActionBar } from '../../components/vehicleImport/ImportActionBar';
import { ImportInstructions } from '../../components/vehicleImport/ImportInstructions';
import { ImportPreviewList } from '../../components/vehicleImport/ImportPreviewList';
import { useVehicleImport } from '../../components/vehicleImport/useVehicleImport';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFleets } from '../../hooks/useFleets';
import type { ScreenProps } from '../../navigation/Stack';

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
