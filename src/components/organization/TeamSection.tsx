import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Membership } from '@/domain';
import { IconTile, ListCard, ListRow, Section, StatTile } from '@/src/components/ui';
import { MEMBER_FILTERS } from './filterMembers';

const TILES = [
  { filter: 'drivers', label: 'Drivers', icon: 'car-sport-outline', color: 'success' },
  { filter: 'admins', label: 'Dispatchers', icon: 'file-tray-full-outline', color: 'violet' },
  { filter: 'invited', label: 'Invited', icon: 'mail-outline', color: 'warning' },
] as const;

interface TeamSectionProps {
  organizationId: string;
  /** `undefined` until they have loaded. */
  members: Membership[] | undefined;
}

export function TeamSection({ organizationId, members }: TeamSectionProps) {
  const navigation = useNavigation();

  return (
    <Section title="Team">
      <View className="flex-row flex-wrap gap-2">
        {TILES.map(({ filter, ...tile }) => (
          <StatTile
            key={filter}
            {...tile}
            value={members?.filter(MEMBER_FILTERS[filter]).length}
            onPress={() => navigation.navigate('Members', { organizationId, filter })}
          />
        ))}
      </View>
      <ListCard>
        <ListRow
          title="Members"
          leading={<IconTile icon="people-outline" />}
          onPress={() => navigation.navigate('Members', { organizationId })}
        />
        <ListRow
          title="Invite people"
          leading={<IconTile icon="person-add-outline" />}
          onPress={() => navigation.navigate('InviteMembers', { organizationId })}
        />
      </ListCard>
    </Section>
  );
}
