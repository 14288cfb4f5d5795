import { useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { Avatar } from '../ui';
import { useFullName } from './useProfile';

export function AccountButton() {
  const navigation = useNavigation();
  const fullName = useFullName();
  return (
    <Pressable
      role="button"
      aria-label="Your account"
      onPress={() => navigation.navigate('Account')}
      className="active:opacity-70"
    >
      <Avatar name={fullName} size="medium" />
    </Pressable>
  );
}
