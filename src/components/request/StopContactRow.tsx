import { Pressable } from 'react-native';
import { hasContact } from '../place/emptyStop';
import { Icon, Text } from '../ui';
import type { StopRowProps } from './StopPlaceRow';

const NO_BREAK_SPACE = '\u00a0';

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

export function StopContactRow(props: StopRowProps) {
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
