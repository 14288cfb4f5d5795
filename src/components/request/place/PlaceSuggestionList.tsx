import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { MAX_SUGGESTION_COUNT, type PlaceSuggestion } from '@/domain';
import { Divider, IconTile, ListCard, ListRow, Section, Text } from '@/src/components/ui';

const HIDDEN_STYLE = { display: 'none' } as const;

const BLANK_SUGGESTION: PlaceSuggestion = {
  address: '',
  name: '',
  locality: '',
  region: '',
  airportCode: null,
  lat: 0,
  lng: 0,
};

function HideableView({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>) {
  return <View style={isHidden && HIDDEN_STYLE}>{children}</View>;
}

interface PlaceSuggestionRowProps {
  suggestion: PlaceSuggestion;
  onSelect: (suggestion: PlaceSuggestion) => void;
}

function PlaceSuggestionRow({ suggestion, onSelect }: PlaceSuggestionRowProps) {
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

interface PlaceSuggestionListProps {
  suggestions: PlaceSuggestion[];
  onSelect: (suggestion: PlaceSuggestion) => void;
}

/** Unused rows stay mounted and hidden, so that a keystroke only has to change their text. */
export function PlaceSuggestionList({ suggestions, onSelect }: PlaceSuggestionListProps) {
  const rows = Array.from({ length: MAX_SUGGESTION_COUNT }, (_, index) => (
    <HideableView key={index} isHidden={index >= suggestions.length}>
      {index > 0 && <Divider />}
      <PlaceSuggestionRow suggestion={suggestions[index] ?? BLANK_SUGGESTION} onSelect={onSelect} />
    </HideableView>
  ));

  return (
    <HideableView isHidden={suggestions.length === 0}>
      <Section title="Search results">
        <ListCard>
          {/* As separate children, the hidden rows would get dividers too. */}
          <View>{rows}</View>
        </ListCard>
        <Text variant="caption" color="textMuted" className="text-center">
          Place data from GeoNames (CC BY) and OurAirports
        </Text>
      </Section>
    </HideableView>
  );
}
