import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import type { DriverThunk } from '@/src/sync/actions/queueRecordChanges';
import { Button } from '../controls/Button';
import { useOverlays } from '../overlays/OverlayContext';
import { useDriverAction } from './useDriverAction';

interface DeleteRecordButtonProps {
  /** Completes "Delete …": "expense". */
  recordName: string;
  deleteAction: DriverThunk;
  onDeleted: () => void;
}

/** Deletes the record that a form edits, after a confirmation, and closes the form. */
export function DeleteRecordButton({
  recordName,
  deleteAction,
  onDeleted,
}: DeleteRecordButtonProps) {
  const { confirm } = useOverlays();
  const runAction = useDriverAction();
  const closeScreen = useCloseScreen();

  async function deleteRecord() {
    const isConfirmed = await confirm({
      title: `Delete this ${recordName}?`,
      message: 'Its photos are deleted too.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed || !runAction(deleteAction)) return;
    onDeleted();
    closeScreen();
  }

  return (
    <Button
      label={`Delete ${recordName}`}
      icon="trash-outline"
      variant="danger"
      size="small"
      onPress={deleteRecord}
    />
  );
}
