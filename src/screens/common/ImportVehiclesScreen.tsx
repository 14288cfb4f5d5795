import { formatCount } from '@/domain';
import { ImportLayout } from '@/src/components/fleet/import/ImportLayout';
import { INITIAL_OPTIONS, useImportFile } from '@/src/components/fleet/import/useImportFile';
import { useCallable } from '@/src/hooks/data/useCallable';
import type { ScreenProps } from '@/src/navigation/Stack';

export function ImportVehiclesScreen({ route }: ScreenProps<'ImportVehicles'>) {
  const { organizationId } = route.params;
  const previewVehicleImport = useCallable('previewVehicleImport');
  const importVehicles = useCallable('importVehicles');
  const importFile = useImportFile(INITIAL_OPTIONS, (input) =>
    previewVehicleImport({ ...input, organizationId }),
  );

  return (
    <ImportLayout
      kind="vehicle"
      organizationId={organizationId}
      importFile={importFile}
      onImport={async (vehicles, target) => {
        const { importedCount, updatedCount } = await importVehicles({ ...target, vehicles });
        const updates = updatedCount > 0 ? `, ${updatedCount.toLocaleString()} filled in` : '';
        return `${formatCount(importedCount, 'vehicle')} imported${updates}`;
      }}
    />
  );
}
