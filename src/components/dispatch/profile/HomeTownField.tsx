import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { searchPlaces, type DriverDetails } from '@/domain';
import { getPlaceList } from '@/src/components/request/place/placeList';
import { PlaceSuggestionList } from '@/src/components/request/place/PlaceSuggestionList';
import { BottomSheet, EmptyState, PickerField, SearchField } from '@/src/components/ui';

type HomeTown = DriverDetails['homeTown'];

interface HomeTownSheetProps {
  onSelect: (homeTown: HomeTown) => void;
  onClose: () => void;
}

function HomeTownSheet({ onSelect, onClose }: HomeTownSheetProps) {
  const [text, setText] = useState('');
  const towns = searchPlaces(getPlaceList(), text).filter(
    ({ airportCode }) => airportCode === null,
  );
  return (
    <BottomSheet title="Home town" isScrollable={false} onClose={onClose}>
      <View className="px-4 pb-3">
        <SearchField autoFocus label="Search towns" value={text} onChangeText={setText} />
      </View>
      <ScrollView
        contentContainerClassName="px-4 pb-4"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        {towns.length === 0 && (
          <EmptyState
            icon="home-outline"
            title={text === '' ? 'Where does the day start?' : 'No town found'}
            message="For a small village, choose the nearest town."
          />
        )}
        <PlaceSuggestionList
          suggestions={towns}
          onSelect={({ name, lat, lng }) => onSelect({ name, lat, lng })}
        />
      </ScrollView>
    </BottomSheet>
  );
}

export function HomeTownField({
  value,
  onChange,
}: {
  value: HomeTown;
  onChange: (homeTown: HomeTown) => void;
}) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Home town"
        icon="home-outline"
        text={value?.name ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <HomeTownSheet
          onClose={() => setIsOpen(false)}
          onSelect={(homeTown) => {
            setIsOpen(false);
            onChange(homeTown);
          }}
        />
      )}
    </>
  );
}
