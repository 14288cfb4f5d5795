import {
  findNearestTown,
  formatCoordinates,
  getErrorMessage,
  isCoordinateText,
  parseCoordinates,
  searchPlaces,
  searchSavedPlaces,
  type Coordinates,
  type Place,
  type SavedPlace,
  type Stop,
} from '@/domain';
import {
  EmptyState,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  Section,
  Text,
} from '@/src/components/ui';
import { getPlaceList } from './placeList';
import { PlaceSuggestionList } from './PlaceSuggestionList';
import { SavedPlaceRow } from './SavedPlaceRow';

const MAX_SAVED_ROW_COUNT = 20;

const SEARCH_PROMPT = {
  icon: 'location-outline',
  title: 'Where is it?',
  message:
    'Type an address, a town, an airport code or coordinates, or paste a link from Google Maps, Apple Maps or Waze.',
} as const;
const NO_MATCH = {
  icon: 'search-outline',
  title: 'No town found yet',
  message: 'Add the town to the address. For a small village, choose the spot on the map.',
} as const;

interface CoordinatesResultProps {
  /** Typed coordinates or a pasted link. */
  text: string;
  onSelect: (place: Place) => void;
}

function CoordinatesResult({ text, onSelect }: CoordinatesResultProps) {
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

export interface PlaceResultsProps {
  text: string;
  /** Places close to this rank higher. */
  near?: Coordinates;
  savedPlaces?: readonly SavedPlace[];
  /** Receives the saved stop, with its contact. */
  onSelectSaved: (stop: Stop) => void;
  /** Receives a place that the user has yet to confirm. */
  onSelectCandidate: (place: Place) => void;
}

export function PlaceResults({
  text,
  near,
  savedPlaces = [],
  onSelectSaved,
  onSelectCandidate,
}: PlaceResultsProps) {
  if (isCoordinateText(text)) return <CoordinatesResult text={text} onSelect={onSelectCandidate} />;

  const savedMatches = searchSavedPlaces(savedPlaces, text);
  const suggestions = searchPlaces(getPlaceList(), text, near);
  const isEmpty = savedMatches.length === 0 && suggestions.length === 0;

  return (
    <>
      {isEmpty && <EmptyState {...(text.trim() === '' ? SEARCH_PROMPT : NO_MATCH)} />}
      {savedMatches.length > 0 && (
        <Section title="Saved places">
          <ListCard>
            {savedMatches.slice(0, MAX_SAVED_ROW_COUNT).map((place) => (
              <SavedPlaceRow
                key={place.id}
                place={place}
                onPress={() => onSelectSaved(place.stop)}
              />
            ))}
          </ListCard>
          {savedMatches.length > MAX_SAVED_ROW_COUNT && (
            <Text variant="caption" color="textMuted" className="text-center">
              {`Showing ${MAX_SAVED_ROW_COUNT} of ${savedMatches.length}. Type a name to find the others.`}
            </Text>
          )}
        </Section>
      )}

      <PlaceSuggestionList
        suggestions={suggestions}
        onSelect={(suggestion) => onSelectCandidate({ ...suggestion, precision: 'locality' })}
      />
    </>
  );
}
