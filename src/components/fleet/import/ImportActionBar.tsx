import { useState } from 'react';
import { formatCount } from '@/domain';
import { ActionBar, Button, OfflineHint, type ButtonProps } from '@/src/components/ui';
import { useIsOffline } from '@/src/hooks/useStore';
import { FleetSheet } from '../FleetSheet';
import type { useVehicleImport } from './useVehicleImport';

interface ImportActionBarProps extends ReturnType<typeof useVehicleImport> {
  organizationId: string;
  fleetId: string | null;
}

export function ImportActionBar({
  organizationId,
  fleetId,
  file,
  newVehicleCount,
  fileSelection,
  submission,
}: ImportActionBarProps) {
  const isOffline = useIsOffline();
  const [isCreatingFleet, setIsCreatingFleet] = useState(false);

  function getNextAction(): ButtonProps {
    if (newVehicleCount === 0) {
      return { label: file ? 'Choose another file' : 'Choose a file', onPress: fileSelection.run };
    }
    if (fleetId === null) {
      return { label: 'Create a fleet for them', onPress: () => setIsCreatingFleet(true) };
    }
    return {
      label: `Import ${formatCount(newVehicleCount, 'vehicle')}`,
      onPress: () => submission.run(fleetId),
    };
  }

  return (
    <ActionBar>
      {isOffline && <OfflineHint />}
      <Button
        {...getNextAction()}
        isDisabled={isOffline}
        isLoading={fileSelection.isRunning || submission.isRunning}
      />
      {isCreatingFleet && (
        <FleetSheet organizationId={organizationId} onClose={() => setIsCreatingFleet(false)} />
      )}
    </ActionBar>
  );
}
