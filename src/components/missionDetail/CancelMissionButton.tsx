import { useState } from 'react';
import { canPerformAction, type Mission } from '../../../domain';
import { useActiveRole } from '../../hooks/useSession';
import { Button } from '../ui';
import { CancelMissionSheet } from './CancelMissionSheet';

/** An open sheet outlives the button, so a pickup meanwhile shows as a refusal in the sheet. */
export function CancelMissionButton({ mission }: { mission: Mission }) {
  const { appRole } = useActiveRole();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {canPerformAction(mission, 'cancel', appRole) && (
        <Button label="Cancel transfer" variant="danger" onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <CancelMissionSheet mission={mission} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
