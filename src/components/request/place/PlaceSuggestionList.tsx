import type { PlaceSuggestion } from '@/domain';
import { IconTile, ListCard, ListRow, Section, Text } from '@/src/components/ui';

function describeSuggestion({ address, name, region, airportCode }: PlaceSuggestion): string {
  const location = address === name ? region : `${name}, ${region}`;
  return airportCode ? `${airportCode} · ${location}` : location;
}

interface PlaceSuggestionListProps {
  suggestions: PlaceSuggestion[];
  onSelect: (suggestion: PlaceSuggestion) => void;
}

export function PlaceSuggestionList({ suggestions, onSelect }: PlaceSuggestionListProps) {
  if (suggestions.length === 0) return null;
  return (
    <Section title="Search results">
      <ListCard>
        {suggestions.map((suggestion, index) => (
          <ListRow
            key={index}
            title={suggestion.address}
            subtitle={describeSuggestion(suggestion)}
            leading={<IconTile icon={suggestion.airportCode ? 'airplane' : 'location'} />}
            trailing={null}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted" className="text-center">
        Place data from GeoNames (CC BY) and OurAirports
      </Text>
    </Section>
  );
}
