import { AccountSection } from '@/src/components/account/AccountSection';
import { NotificationSection } from '@/src/components/account/NotificationSection';
import { ProfileCard } from '@/src/components/account/ProfileCard';
import { OwnDriverProfileCard } from '@/src/components/dispatch/profile/OwnDriverProfileCard';
import { OrganizationSection } from '@/src/components/organization/OrganizationSection';
import { AppHeader, Screen } from '@/src/components/ui';

export function SettingsScreen() {
  return (
    <Screen header={<AppHeader title="Settings" />}>
      <ProfileCard />
      <OwnDriverProfileCard />
      <OrganizationSection />
      <NotificationSection />
      <AccountSection />
    </Screen>
  );
}
