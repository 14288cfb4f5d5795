import type { PlaceSuggestion } from '../../../domain';
import { IconTile, ListRow } from '../ui';

interface PlaceSuggestionRowProps {
  suggestion: PlaceSuggestion;
  onSelect: (suggestion: PlaceSuggestion) => void;
}

export function PlaceSuggestionRow({ suggestion, onSelect }: PlaceSuggestionRowProps) {
  'use memo';
  const { address, name, region, airportCode } = suggestion;
  const location = address === name ? region : `${name}, ${region}`;
  return (
    <ListRow
      title={address}
      subtitle={airportCode ? `${airportCode} · ${location}` : location}
      leading={<IconTile icon={airportCode ? 'airplane' : 'location'} />}
      trailing={null}
      onPress={() => onSelect(suggestion)}
    />
  );
}
