import { useState } from 'react';
import { canPerformAction, type Mission } from '../../../domain';
import { useActiveRole } from '../../hooks/useSession';
import { Button } from '../ui';
import { CancelMissionSheet } from './CancelMissionSheet';

/** The sheet stays open if the status changes, so that it can show the server's refusal. */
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
