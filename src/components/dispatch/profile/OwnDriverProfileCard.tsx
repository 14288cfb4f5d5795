import { useNavigation } from '@react-navigation/native';
import { IconTile, ListCard, ListRow } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';

/** Opens the user's own driver profile. It renders nothing for a member who does not drive. */
export function OwnDriverProfileCard() {
  const navigation = useNavigation();
  const { canDrive, userId, fullName } = useActiveRole().membership;
  if (!canDrive || userId === null) return null;
  return (
    <ListCard>
      <ListRow
        title="Driver profile"
        subtitle="Home town, days off and licence"
        leading={<IconTile icon="calendar" color="violet" />}
        onPress={() =>
          navigation.navigate('DriverProfile', { driverId: userId, driverName: fullName })
        }
      />
    </ListCard>
  );
}
