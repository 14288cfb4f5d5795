import { useState } from 'react';
import { AppError, formatCount, MAX_IMPORT_FILE_BYTES, type ImportPreview } from '@/domain';
import { useAction, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useServices } from '@/src/hooks/useServices';

interface PreviewedFile extends ImportPreview {
  fileName: string;
}

export function useVehicleImport(organizationId: string, onImported: () => void) {
  const { documentPicker } = useServices();
  const { showSuccess } = useOverlays();
  const previewVehicleImport = useCallable('previewVehicleImport');
  const importVehicles = useCallable('importVehicles');
  const [file, setFile] = useState<PreviewedFile | null>(null);
  const newVehicles = (file?.rows ?? [])
    .filter((row) => !row.duplicateField)
    .map((row) => row.vehicle);

  const fileSelection = useAction(async () => {
    const document = await documentPicker.pickDocument();
    if (!document) return;
    const { fileName, sizeBytes } = document;
    if (sizeBytes > MAX_IMPORT_FILE_BYTES) {
      throw new AppError('import_file_too_large', `${fileName} has ${sizeBytes} bytes.`);
    }
    const contentBase64 = await document.readBase64();
    setFile({
      fileName,
      ...(await previewVehicleImport({ organizationId, fileName, contentBase64 })),
    });
  });

  const submission = useAction(async (fleetId: string) => {
    const { importedCount } = await importVehicles({ fleetId, vehicles: newVehicles });
    showSuccess(`${formatCount(importedCount, 'vehicle')} imported`);
    onImported();
  });

  return { file, newVehicleCount: newVehicles.length, fileSelection, submission };
}
