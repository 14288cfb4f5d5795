import { Button } from '../ui';
import { useStartTransfer } from './useStartTransfer';

/** Holds the action's state, so that a press does not re-render the step's map. */
export function StartTransferButton({ missionId }: { missionId: string }) {
  const startTransfer = useStartTransfer(missionId);
  return <Button label="Start transfer" icon="navigate" onPress={startTransfer.run} />;
}
