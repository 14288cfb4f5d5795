import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import {
  findAddressTowns,
  getFullAddress,
  type Coordinates,
  type Place,
  type SavedPlace,
  type Stop,
} from '@/domain';
import { BottomSheet, IconTile, ListCard, ListRow } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryOrganization } from '@/src/store/queries/sessionQueries';
import { ConfirmPlaceSheet } from './ConfirmPlaceSheet';
import { createMapDraft, toPlaceDraft, type PlaceDraft } from './placeDraft';
import { getPlaceList } from './placeList';
import { PlaceSearch } from './PlaceSearch';

function useOrganizationTown(): Coordinates | undefined {
  const { organizationId } = useActiveRole().membership;
  const address = useDocument(queryOrganization(organizationId)).data?.address;
  return address ? findAddressTowns(getPlaceList(), address)[0] : undefined;
}

interface PlaceSheetProps {
  title: string;
  currentPlace: Place | null;
  /** Places close to this rank higher. It defaults to the active organization's town. */
  near?: Coordinates | null;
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
  near,
  savedPlaces,
  onSelect,
  onClose,
  children,
}: PlaceSheetProps) {
  const organizationTown = useOrganizationTown();
  const [draft, setDraft] = useState<PlaceDraft | null>(null);

  function openDraft(nextDraft: PlaceDraft) {
    Keyboard.dismiss();
    setDraft(nextDraft);
  }

  return (
    <BottomSheet title={title} isScrollable={false} onClose={onClose}>
      <PlaceSearch
        near={near ?? organizationTown}
        savedPlaces={savedPlaces}
        onSelectSaved={onSelect}
        onSelectCandidate={(place) => openDraft(toPlaceDraft(place))}
        onOpenMap={(address) => openDraft(createMapDraft(address, currentPlace))}
        header={
          currentPlace && (
            <ListCard>
              <ListRow
                title="Edit the address or pin"
                subtitle={getFullAddress(currentPlace)}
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
