import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Place, SavedPlace, Stop } from '@/domain';
import { BottomSheet, IconTile, ListCard, ListRow } from '@/src/components/ui';
import { ConfirmPlaceSheet } from './ConfirmPlaceSheet';
import { createMapDraft, toPlaceDraft, type PlaceDraft } from './placeDraft';
import { PlaceSearch } from './PlaceSearch';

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

/** Searches for a place, and has the user confirm any that isn't a saved one. */
export function PlaceSheet({
  title,
  currentPlace,
  savedPlaces,
  onSelect,
  onClose,
  children,
}: PlaceSheetProps) {
  const [draft, setDraft] = useState<PlaceDraft | null>(null);

  function openDraft(nextDraft: PlaceDraft) {
    Keyboard.dismiss();
    setDraft(nextDraft);
  }

  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      <PlaceSearch
        savedPlaces={savedPlaces}
        onSelectSaved={onSelect}
        onSelectCandidate={(place) => openDraft(toPlaceDraft(place))}
        onOpenMap={(address) => openDraft(createMapDraft(address, currentPlace))}
        header={
          currentPlace && (
            <ListCard>
              <ListRow
                title="Edit the address or pin"
                subtitle={currentPlace.address}
                leading={<IconTile icon="create" />}
                onPress={() => openDraft(toPlaceDraft(currentPlace))}
              />
            </ListCard>
          )
        }
        footer={children}
      />
      {draft && (
        <ConfirmPlaceSheet
          title="Confirm the place"
          draft={draft}
          onConfirm={onSelect}
          onClose={() => setDraft(null)}
        />
      )}
    </BottomSheet>
  );
}
