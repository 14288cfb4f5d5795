import { View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import type { ColorName } from '../../theme/colors';
import { Card, Icon, Text, type IconName } from '../ui';

function Effect({ icon, color, text }: { icon: IconName; color: ColorName; text: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} color={color} />
      <Text variant="label" color="textSecondary" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

export function DeletionEffects() {
  const isDriver = useSession().memberships.some((membership) => membership.canDrive);
  return (
    <Card>
      <Text variant="heading" role="heading">
        This can’t be undone
      </Text>
      <Effect
        icon="trash-outline"
        color="danger"
        text="Your profile is deleted, and you leave every organization."
      />
      {isDriver && (
        <Effect
          icon="car-sport-outline"
          color="warning"
          text="Open missions go back to your dispatcher, who gets a draft invoice for work you haven’t billed."
        />
      )}
      <Effect
        icon="archive-outline"
        color="success"
        text="Completed transfers stay with your organizations, with your name on them."
      />
    </Card>
  );
}
