import { useDeferredValue, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import {
  isCoordinateText,
  MAX_PLACE_TEXT_LENGTH,
  type Place,
  type SavedPlace,
  type Stop,
} from '../../../domain';
import { useServices } from '../../hooks/useServices';
import { BottomSheet, Button, IconTile, ListCard, ListRow, SearchField, useAction } from '../ui';
import { ConfirmPlaceSheet } from './ConfirmPlaceSheet';
import { toPlaceDraft, type PlaceDraft } from './placeDraft';
import { PlaceResults } from './PlaceResults';

interface PlaceSheetProps {
  title: string;
  currentPlace: Place | null;
  savedPlaces?: readonly SavedPlace[];
  /** A saved place arrives as a stop, with its contact. The caller closes the sheet. */
  onSelect: (place: Place | Stop) => void;
  onClose: () => void;
  /** Drawn under the results until the user types. */
  children?: ReactNode;
}

/** One search box for saved places, addresses, airports, coordinates and maps links. */
export function PlaceSheet({
  title,
  currentPlace,
  savedPlaces,
  onSelect,
  onClose,
  children,
}: PlaceSheetProps) {
  const { clipboard } = useServices();
  const [text, setText] = useState('');
  const deferredText = useDeferredValue(text);
  const [candidate, setCandidate] = useState<Place | 'unpinned' | null>(null);
  const paste = useAction(async () =>
    setText((await clipboard.getText()).slice(0, MAX_PLACE_TEXT_LENGTH)),
  );
  const unpinnedDraft: PlaceDraft = {
    pin: null,
    address: isCoordinateText(text) ? '' : text,
    locality: '',
  };

  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      <View className="gap-2 px-4 pb-3">
        <SearchField
          autoFocus
          label="Search places"
          placeholder="Address, airport or maps link"
          maxLength={MAX_PLACE_TEXT_LENGTH}
          value={text}
          onChangeText={setText}
        />
        <View className="flex-row gap-2">
          <Button
            label="Choose on map"
            icon="map-outline"
            variant="secondary"
            size="small"
            className="shrink grow"
            onPress={() => setCandidate('unpinned')}
          />
          <Button
            label="Paste"
            icon="clipboard-outline"
            variant="secondary"
            size="small"
            className="grow"
            onPress={paste.run}
          />
        </View>
      </View>
      <ScrollView
        contentContainerClassName="gap-4 px-4 pb-4"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        {currentPlace && deferredText === '' && (
          <ListCard>
            <ListRow
              title="Edit the address or pin"
              subtitle={currentPlace.address}
              leading={<IconTile icon="create" />}
              onPress={() => setCandidate(currentPlace)}
            />
          </ListCard>
        )}
        <PlaceResults
          text={deferredText}
          savedPlaces={savedPlaces}
          onSelectSaved={onSelect}
          onSelectCandidate={setCandidate}
        />
        {deferredText === '' && children}
      </ScrollView>
      {candidate && (
        <ConfirmPlaceSheet
          title="Confirm the place"
          draft={candidate === 'unpinned' ? unpinnedDraft : toPlaceDraft(candidate)}
          onConfirm={onSelect}
          onClose={() => setCandidate(null)}
        />
      )}
    </BottomSheet>
  );
}
