import {
  findNearestTown,
  formatCoordinates,
  getErrorMessage,
  parseCoordinates,
  type Place,
} from '../../../domain';
import { IconTile, ListCard, ListRow, Notice, Section } from '../ui';
import { getPlaceList } from './getPlaceList';

interface CoordinatesResultProps {
  /** Typed coordinates or a pasted link. */
  text: string;
  onSelect: (place: Place) => void;
}

export function CoordinatesResult({ text, onSelect }: CoordinatesResultProps) {
  const result = parseCoordinates(text);
  if (!result.isValid) {
    return (
      <Notice
        color="warning"
        icon="alert-circle"
        title="No position yet"
        message={getErrorMessage(result.code)}
      />
    );
  }

  const position = result.value;
  const town = findNearestTown(getPlaceList(), position);
  return (
    <Section title="Exact position">
      <ListCard>
        <ListRow
          title={formatCoordinates(position)}
          subtitle={town ? `Near ${town.name}, ${town.region}` : 'Far from any town we know'}
          leading={<IconTile icon="locate" color="success" />}
          onPress={() =>
            onSelect({ ...position, precision: 'exact', address: '', locality: town?.name ?? '' })
          }
        />
      </ListCard>
    </Section>
  );
}
