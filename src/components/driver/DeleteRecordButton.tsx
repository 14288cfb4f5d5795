import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { DriverThunk } from '../../sync/actions/queueRecordChanges';
import { Button, useOverlays } from '../ui';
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
