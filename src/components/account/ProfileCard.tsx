import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../hooks/useSession';
import { Avatar } from '../ui';
import { IdentityCard } from './IdentityCard';
import { useFullName } from './useProfile';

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
