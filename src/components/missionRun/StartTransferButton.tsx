import { Button } from '../ui';
import { useStartTransfer } from './useStartTransfer';

export function StartTransferButton({ missionId }: { missionId: string }) {
  const startTransfer = useStartTransfer(missionId);
  return <Button label="Start transfer" icon="navigate" onPress={startTransfer.run} />;
}
