import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useActiveRole } from '@/src/hooks/useSession';
import { Avatar } from '../display/Avatar';
import { Icon } from '../display/Icon';
import { Logo } from '../display/Logo';
import { Text } from '../display/Text';
import { SessionExpiredNotice } from '../feedback/SessionExpiredNotice';

/** On a narrower screen, a tab's own controls leave no room for the logo beside the title. */
const MIN_LOGO_WIDTH = 380;

interface AppHeaderProps {
  title: string;
  /** The tab's own controls, which replace the profile button. */
  trailing?: ReactNode;
}

/** The header of a tab: its title, the organization switcher and the profile button. */
export function AppHeader({ title, trailing }: AppHeaderProps) {
  const navigation = useNavigation();
  const { membership } = useActiveRole();
  const { width, fontScale } = useWindowDimensions();
  const hasLogo = !trailing || width / fontScale >= MIN_LOGO_WIDTH;
  return (
    <View className="gap-3 px-4 py-2">
      <View className="flex-row items-center gap-3">
        {hasLogo && <Logo />}
        <Pressable
          role="button"
          aria-label={`${title}, ${membership.organizationName}. Switch organization`}
          onPress={() => navigation.navigate('OrganizationPicker')}
          className="min-h-12 flex-1 justify-center active:opacity-70"
        >
          <Text variant="title">{title}</Text>
          <View className="flex-row items-center gap-1">
            <Text variant="caption" color="textMuted" className="shrink" numberOfLines={1}>
              {membership.organizationName}
            </Text>
            <Icon name="chevron-down" size={14} />
          </View>
        </Pressable>
        {trailing ?? (
          <Pressable
            role="button"
            aria-label="Your profile"
            onPress={() => navigation.navigate('Profile')}
            className="active:opacity-70"
          >
            <Avatar name={membership.fullName} size="medium" />
          </Pressable>
        )}
      </View>
      <SessionExpiredNotice />
    </View>
  );
}
