import { getFirstName } from '@/domain';
import { Button, usePhoneCall } from '@/src/components/ui';

/** Renders nothing for a driver without a phone number. */
export function CallDriverButton({ name, phone }: { name: string; phone: string | null }) {
  const callPhone = usePhoneCall();
  if (phone === null) return null;
  return (
    <Button
      label={`Call ${getFirstName(name)}`}
      accessibilityLabel={`Call ${name}`}
      icon="call"
      variant="secondary"
      size="small"
      className="grow"
      onPress={() => callPhone(phone)}
    />
  );
}
