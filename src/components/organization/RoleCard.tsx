import { View } from 'react-native';
import type { AppRole } from '../../../domain';
import { Card, Icon, IconTile, Pill, Text } from '../ui';

const ROLE_STYLES = {
  client: {
    label: 'Client',
    summary: 'Request and track transfers',
    icon: 'business',
    color: 'accent',
  },
  dispatcher: {
    label: 'Dispatcher',
    summary: 'Assign drivers, run invoices',
    icon: 'file-tray-full',
    color: 'violet',
  },
  driver: { label: 'Driver', summary: 'Run your missions', icon: 'car-sport', color: 'success' },
} as const;

interface RoleCardProps {
  organizationName: string;
  appRole: AppRole;
  isLastUsed: boolean;
  onPress: () => void;
}

export function RoleCard({ organizationName, appRole, isLastUsed, onPress }: RoleCardProps) {
  const { label, summary, icon, color } = ROLE_STYLES[appRole];
  return (
    <Card accentColor={isLastUsed ? 'accent' : undefined} onPress={onPress}>
      <View className="flex-row items-center gap-4">
        <IconTile icon={icon} color={color} size="medium" />
        <View className="flex-1">
          <Text variant="bodyStrong">{organizationName}</Text>
          <Text variant="label" color="textMuted">
            {summary}
          </Text>
          <View className="mt-2 flex-row flex-wrap items-center gap-2">
            <Pill label={label} color={color} />
            {isLastUsed && (
              <Text variant="caption" color="textSecondary">
                Last used
              </Text>
            )}
          </View>
        </View>
        <Icon name="chevron-forward" />
      </View>
    </Card>
  );
}
