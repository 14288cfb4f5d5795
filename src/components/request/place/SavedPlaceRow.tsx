import { getFullAddress, type SavedPlace } from '@/domain';
import { IconTile, ListRow } from '@/src/components/ui';

export function SavedPlaceRow({ place, onPress }: { place: SavedPlace; onPress: () => void }) {
  return (
    <ListRow
      title={place.name}
      subtitle={`${getFullAddress(place.stop)}\n${place.stop.contactName}`}
      leading={<IconTile icon="bookmark" color="violet" />}
      onPress={onPress}
    />
  );
}
