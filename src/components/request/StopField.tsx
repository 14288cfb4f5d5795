import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import type { Place, Stop } from '../../../domain';
import { useSavedPlaces } from '../../hooks/useSavedPlaces';
import { hasPlace } from '../place/emptyStop';
import { PlaceSheet } from '../place/PlaceSheet';
import { Button } from '../ui';
import { ContactSheet } from './ContactSheet';
import { StopContactRow } from './StopContactRow';
import { StopPlaceRow, type StopRowProps } from './StopPlaceRow';

export interface StopFieldProps extends Omit<StopRowProps, 'onPress'> {
  onChange: (stop: Stop) => void;
}

/** One end of the route, with the sheets that choose its place and its contact. */
export function StopField({
  organizationId,
  onChange,
  ...row
}: StopFieldProps & { organizationId: string }) {
  const { label, stop } = row;
  const navigation = useNavigation();
  const savedPlaces = useSavedPlaces(organizationId).data;
  const [openSheet, setOpenSheet] = useState<'place' | 'contact' | null>(null);
  const isSaved = savedPlaces?.some((place) => place.stop.address === stop.address);
  const closeSheet = () => setOpenSheet(null);

  function updateStop(changes: Place | Stop) {
    closeSheet();
    onChange({ ...stop, ...changes });
  }

  function openSavedPlaces() {
    closeSheet();
    navigation.navigate('SavedPlaces', { organizationId });
  }

  return (
    <>
      <View className="pb-1 pt-3">
        <StopPlaceRow {...row} onPress={() => setOpenSheet('place')} />
        <StopContactRow {...row} onPress={() => setOpenSheet('contact')} />
      </View>
      {openSheet === 'place' && (
        <PlaceSheet
          title={label}
          currentPlace={hasPlace(stop) ? stop : null}
          savedPlaces={savedPlaces}
          onSelect={updateStop}
          onClose={closeSheet}
        >
          <Button
            label="Manage saved places"
            variant="link"
            size="small"
            onPress={openSavedPlaces}
          />
        </PlaceSheet>
      )}
      {openSheet === 'contact' && (
        <ContactSheet
          title={`${label} contact`}
          stop={stop}
          organizationId={organizationId}
          canSavePlace={hasPlace(stop) && !isSaved}
          onConfirm={updateStop}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
