import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { getFullAddress, getTownSpellings, type Contact, type Place, type Stop } from '@/domain';
import { Button, Icon, Text } from '@/src/components/ui';
import { ContactSheet } from './ContactSheet';
import { PlaceSheet } from './place/PlaceSheet';
import { useSavedPlaces } from './place/useSavedPlaces';
import { formatContact, splitStop } from './requestValues';

export interface StopValue {
  /** "Pickup" or "Drop-off". */
  label: string;
  /** `undefined` until the user chooses one. */
  place: Place | undefined;
  contact: Contact;
  /** Turns the prompt of a row without a value into an error. */
  isInvalid: boolean;
  onChangePlace: (place: Place) => void;
  onChangeContact: (contact: Contact) => void;
}

function describePlace({ label, place, isInvalid }: StopValue) {
  if (place) return { text: getFullAddress(place), color: 'text' } as const;
  if (isInvalid) {
    return { text: `Choose the ${label.toLowerCase()} address.`, color: 'danger' } as const;
  }
  return { text: 'Search for a place', color: 'textSecondary' } as const;
}

function StopPlaceRow({
  stop,
  isLocked,
  onPress,
}: {
  stop: StopValue;
  isLocked: boolean;
  onPress: () => void;
}) {
  const { text, color } = describePlace(stop);
  return (
    <Pressable
      role="button"
      aria-label={`${stop.label}: ${text}`}
      disabled={isLocked}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="caption" color="textMuted">
          {stop.label}
        </Text>
        <Text variant={stop.place ? 'bodyStrong' : 'body'} color={color} numberOfLines={3}>
          {text}
        </Text>
      </View>
      <Icon name={isLocked ? 'lock-closed-outline' : 'search-outline'} />
    </Pressable>
  );
}

function describeContact({ label, contact, isInvalid }: StopValue) {
  if (contact.contactName !== '') {
    return {
      text: formatContact(contact),
      icon: 'person-outline',
      color: 'textSecondary',
    } as const;
  }
  if (isInvalid) {
    const text = `Add the ${label.toLowerCase()} contact.`;
    return { text, icon: 'alert-circle', color: 'danger' } as const;
  }
  return { text: 'Add a contact', icon: 'person-add-outline', color: 'textMuted' } as const;
}

function StopContactRow({ stop, onPress }: { stop: StopValue; onPress: () => void }) {
  const { text, icon, color } = describeContact(stop);
  return (
    <Pressable
      role="button"
      aria-label={`${stop.label} contact: ${text}`}
      onPress={onPress}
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

interface StopFieldProps extends StopValue {
  organizationId: string;
  /** Towns near it rank first in the search. */
  otherPlace: Place | undefined;
  isPlaceLocked?: boolean;
}

/** One end of the route, with the sheets that choose its place and its contact. */
export function StopField({
  organizationId,
  otherPlace,
  isPlaceLocked = false,
  ...stop
}: StopFieldProps) {
  const { label, place, contact } = stop;
  const navigation = useNavigation();
  const savedPlaces = useSavedPlaces(organizationId).data;
  const [openSheet, setOpenSheet] = useState<'place' | 'contact' | null>(null);
  // The town that `contact` was entered for, once the place has changed without it.
  const [contactTown, setContactTown] = useState<string>();
  const isContactFromOtherTown =
    contactTown !== undefined &&
    place !== undefined &&
    !getTownSpellings(contactTown).includes(place.locality);
  const fullAddress = place && getFullAddress(place);
  const isSaved = savedPlaces?.some((saved) => getFullAddress(saved.stop) === fullAddress);
  const closeSheet = () => setOpenSheet(null);

  function changeContact(nextContact: Contact) {
    closeSheet();
    setContactTown(undefined);
    stop.onChangeContact(nextContact);
  }

  function selectPlace(selection: Place | Stop) {
    if ('contactName' in selection) {
      const savedStop = splitStop(selection);
      stop.onChangePlace(savedStop.place);
      changeContact(savedStop.contact);
      return;
    }
    closeSheet();
    if (contact.contactName !== '') setContactTown(contactTown ?? place?.locality);
    stop.onChangePlace(selection);
  }

  function openSavedPlaces() {
    closeSheet();
    navigation.navigate('SavedPlaces', { organizationId });
  }

  return (
    <>
      <View className="pb-1 pt-3">
        <StopPlaceRow stop={stop} isLocked={isPlaceLocked} onPress={() => setOpenSheet('place')} />
        <StopContactRow stop={stop} onPress={() => setOpenSheet('contact')} />
        {isContactFromOtherTown && (
          <View role="alert" className="flex-row gap-2 pb-2">
            <Icon name="warning" size={16} color="warning" />
            <Text variant="caption" color="warning" className="flex-1">
              {`This contact was for ${contactTown}. Check that they’re also right for ${place.locality}.`}
            </Text>
          </View>
        )}
      </View>
      {openSheet === 'place' && (
        <PlaceSheet
          title={label}
          currentPlace={place ?? null}
          near={otherPlace}
          savedPlaces={savedPlaces}
          onSelect={selectPlace}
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
          subtitle={fullAddress}
          contact={contact}
          organizationId={organizationId}
          placeToSave={isSaved ? undefined : place}
          onConfirm={changeContact}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
