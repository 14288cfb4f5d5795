import { View } from 'react-native';
import { getRoleLabel, ROLES_BY_KIND, type OrganizationKind, type Role } from '@/domain';
import { IconTile, RadioCard, Section } from '@/src/components/ui';
import { ROLE_STYLES } from './roleStyles';

function getRoleSummary(kind: OrganizationKind, role: Role): string {
  if (role === 'client') return 'Requests and tracks transfers';
  if (role === 'driver') return 'Runs assigned missions';
  return kind === 'client' ? 'Also manages fleet and members' : 'Manages the whole company';
}

interface RoleFieldProps {
  kind: OrganizationKind;
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleField({ kind, value, onChange }: RoleFieldProps) {
  return (
    <Section title="Role">
      <View role="radiogroup" aria-label="Role" className="gap-2">
        {ROLES_BY_KIND[kind].map((role) => (
          <RadioCard
            key={role}
            title={getRoleLabel({ organizationKind: kind, role })}
            subtitle={getRoleSummary(kind, role)}
            leading={<IconTile {...ROLE_STYLES[role]} />}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </View>
    </Section>
  );
}
