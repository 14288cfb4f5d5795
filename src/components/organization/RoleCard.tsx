import { Pressable, View } from 'react-native';
import type { AppRole } from '@/domain';
import { Icon, IconTile, Pill, Text } from '@/src/components/ui';
import { ROLE_STYLES } from './roleStyles';

const APP_ROLE_DETAILS = {
  client: { ...ROLE_STYLES.client, label: 'Client', summary: 'Request and track transfers' },
  dispatcher: {
    ...ROLE_STYLES.admin,
    label: 'Dispatcher',
    summary: 'Assign drivers, run invoices',
  },
  driver: { ...ROLE_STYLES.driver, label: 'Driver', summary: 'Run your missions' },
};

interface RoleCardProps {
  organizationName: string;
  appRole: AppRole;
  isSelected: boolean;
  selectedLabel: string;
  onPress: () => void;
}

export function RoleCard({
  organizationName,
  appRole,
  isSelected,
  selectedLabel,
  onPress,
}: RoleCardProps) {
  const { label, summary, icon, color } = APP_ROLE_DETAILS[appRole];
  const stateClass = isSelected ? 'border-accent bg-accent/10' : 'border-border bg-card';
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`flex-row items-center gap-4 rounded-card border p-4 active:opacity-70 ${stateClass}`}
    >
      <IconTile icon={icon} color={color} size="medium" />
      <View className="flex-1">
        <Text variant="bodyStrong">{organizationName}</Text>
        <Text variant="label" color="textMuted">
          {summary}
        </Text>
        <View className="mt-2 flex-row flex-wrap items-center gap-2">
          <Pill label={label} color={color} />
          {isSelected && (
            <Text variant="caption" color="textSecondary">
              {selectedLabel}
            </Text>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" />
    </Pressable>
  );
}
