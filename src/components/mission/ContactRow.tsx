import { Avatar, IconButton, ListRow, usePhoneCall } from '@/src/components/ui';

interface ContactRowProps {
  name: string;
  /** The person's part in the mission: "Pickup contact". */
  description: string;
  phone: string | null;
}

export function ContactRow({ name, description, phone }: ContactRowProps) {
  const callPhone = usePhoneCall();
  return (
    <ListRow
      title={name}
      subtitle={description}
      leading={<Avatar name={name} color="violet" />}
      trailing={
        phone !== null && (
          <IconButton
            icon="call"
            color="success"
            label={`Call ${name}`}
            onPress={() => callPhone(phone)}
          />
        )
      }
    />
  );
}
