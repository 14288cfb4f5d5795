import { useNavigation } from '@react-navigation/native';
import { Avatar } from '@/src/components/ui';
import { useSession } from '@/src/hooks/useSession';
import { useFullName } from './accountHooks';
import { IdentityCard } from './IdentityCard';

export function ProfileCard() {
  const navigation = useNavigation();
  const { user } = useSession();
  const fullName = useFullName();
  return (
    <IdentityCard
      title={fullName}
      subtitle={user.email}
      leading={<Avatar name={fullName} size="large" />}
      onPress={() => navigation.navigate('Profile')}
    />
  );
}
