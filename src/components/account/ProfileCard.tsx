import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Avatar, Card, Icon, Text } from '@/src/components/ui';
import { useSession } from '@/src/hooks/useSession';
import { useFullName } from './accountHooks';

export function ProfileCard() {
  const navigation = useNavigation();
  const { user } = useSession();
  const fullName = useFullName();
  return (
    <Card onPress={() => navigation.navigate('Profile')}>
      <View className="flex-row items-center gap-4">
        <Avatar name={fullName} size="large" />
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={3}>
            {fullName}
          </Text>
          <Text variant="label" color="textMuted" numberOfLines={2}>
            {user.email}
          </Text>
        </View>
        <Icon name="chevron-forward" />
      </View>
    </Card>
  );
}
