import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { getFullAddress, type Place, type Stop } from '@/domain';
import { Button, Icon, Text } from '@/src/components/ui';
import { ContactSheet } from './ContactSheet';
import { hasContact, hasPlace } from './place/placeDraft';
import { PlaceSheet } from './place/PlaceSheet';
import { useSavedPlaces } from './place/useSavedPlaces';

const NO_BREAK_SPACE = '\u00a0';

interface StopRowProps {
  /** "Pickup" or "Drop-off". */
  label: string;
  stop: Stop;
  /** Turns the prompt of a row without a value into an error. */
  isInvalid: boolean;
  onPress: () => void;
}

function describePlace({ label, stop, isInvalid }: StopRowProps) {
  if (hasPlace(stop)) return { text: getFullAddress(stop), color: 'text' } as const;
  if (isInvalid) {
    return { text: `Choose the ${label.toLowerCase()} address.`, color: 'danger' } as const;
  }
  return { text: 'Search for a place', color: 'textSecondary' } as const;
}

function StopPlaceRow(props: StopRowProps) {
  const { label, stop, onPress } = props;
  const { text, color } = describePlace(props);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant={hasPlace(stop) ? 'bodyStrong' : 'body'} color={color} numberOfLines={3}>
          {text}
        </Text>
      </View>
      <Icon name="search-outline" />
    </Pressable>
  );
}

function describeContact({ label, stop, isInvalid }: StopRowProps) {
  if (hasContact(stop)) {
    const text = `${stop.contactName} · ${stop.contactPhone.replaceAll(' ', NO_BREAK_SPACE)}`;
    return { text, icon: 'person-outline', color: 'textSecondary' } as const;
  }
  if (isInvalid) {
    const text = `Add the ${label.toLowerCase()} contact.`;
    return { text, icon: 'alert-circle', color: 'danger' } as const;
  }
  return { text: 'Add a contact', icon: 'person-add-outline', color: 'textMuted' } as const;
}

function StopContactRow(props: StopRowProps) {
  const { text, icon, color } = describeContact(props);
  return (
    <Pressable
      role="button"
      aria-label={`${props.label} contact: ${text}`}
      onPress={props.onPress}
      className="min-h-12 flex-row items-center gap-2 py-2 active:opacity-70"
    >
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color={color} className="flex-1">
        {text}
      </Text>
      <Icon name="chevron-forward" />
    </Pressable>
  );
}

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
