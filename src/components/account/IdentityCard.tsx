import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Icon, Text } from '@/src/components/ui';
import { useSession } from '@/src/hooks/useSession';
import { useFullName } from './accountHooks';

interface IdentityCardProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  onPress: () => void;
}

/** The person or company at the top of a screen. `onPress` opens their details. */
export function IdentityCard({ title, subtitle, leading, onPress }: IdentityCardProps) {
  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-4">
        {leading}
        <View className="flex-1 gap-1">
          <Text variant="heading" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="label" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        </View>
        <Icon name="chevron-forward" />
      </View>
    </Card>
  );
}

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
