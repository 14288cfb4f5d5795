import type { SavedPlace } from '@/domain';
import { Button, useAction, useOverlays } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useIsOffline } from '@/src/hooks/useStore';

export function DeletePlaceButton({
  place,
  onDeleted,
}: {
  place: SavedPlace;
  onDeleted: () => void;
}) {
  const { confirm, showSuccess } = useOverlays();
  const isOffline = useIsOffline();
  const deletePlace = useCallable('deletePlace');
  const { run, isRunning } = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${place.name}?`,
      message: 'It’s removed for the whole organization. Existing transfers keep their addresses.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePlace({ placeId: place.id });
    showSuccess('Place deleted');
    onDeleted();
  });

  return (
    <Button
      label="Delete place"
      icon="trash-outline"
      variant="danger"
      size="small"
      isLoading={isRunning}
      isDisabled={isOffline}
      onPress={run}
    />
  );
}
