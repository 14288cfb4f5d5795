import { Pressable, View } from 'react-native';
import type { Stop } from '../../../domain';
import { hasContact, hasPlace } from '../place/emptyStop';
import { FieldError, Icon, Text } from '../ui';

interface StopRowsProps {
  /** "Pickup" or "Drop-off". */
  label: string;
  stop: Stop;
  /** Marks whichever of the place and the contact is missing. */
  isInvalid: boolean;
  onPressPlace: () => void;
  onPressContact: () => void;
}

export function StopRows({ label, stop, isInvalid, onPressPlace, onPressContact }: StopRowsProps) {
  const placeText = hasPlace(stop) ? stop.address : 'Search for a place';
  const unbrokenPhone = stop.contactPhone.replaceAll(' ', '\u00a0');
  const contactText = hasContact(stop) ? `${stop.contactName} · ${unbrokenPhone}` : 'Add a contact';
  return (
    <View className="pb-1 pt-3">
      <Pressable
        role="button"
        aria-label={`${label}: ${placeText}`}
        onPress={onPressPlace}
        className="min-h-12 flex-row items-center gap-3 active:opacity-70"
      >
        <View className="flex-1">
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text
            variant={hasPlace(stop) ? 'bodyStrong' : 'body'}
            color={hasPlace(stop) ? 'text' : 'textSecondary'}
            numberOfLines={3}
          >
            {placeText}
          </Text>
        </View>
        <Icon name="search-outline" />
      </Pressable>
      {isInvalid && !hasPlace(stop) && (
        <FieldError message={`Choose the ${label.toLowerCase()} address.`} />
      )}
      <Pressable
        role="button"
        aria-label={`${label} contact: ${contactText}`}
        onPress={onPressContact}
        className="min-h-12 flex-row items-center gap-2 active:opacity-70"
      >
        <Icon name={hasContact(stop) ? 'person-outline' : 'person-add-outline'} size={16} />
        <Text
          variant="label"
          color={hasContact(stop) ? 'textSecondary' : 'textMuted'}
          className="flex-1"
        >
          {contactText}
        </Text>
        <Icon name="chevron-forward" />
      </Pressable>
      {isInvalid && !hasContact(stop) && (
        <View className="pb-2">
          <FieldError message={`Add the ${label.toLowerCase()} contact.`} />
        </View>
      )}
    </View>
  );
}
