import { AccountSection } from '../../components/account/AccountSection';
import { NotificationSection } from '../../components/account/NotificationSection';
import { ProfileCard } from '../../components/account/ProfileCard';
import { OrganizationSection } from '../../components/organization/OrganizationSection';
import { AppHeader, Screen } from '../../components/ui';

export function SettingsScreen() {
  return (
    <Screen header={<AppHeader title="Settings" />}>
      <ProfileCard />
      <OrganizationSection />
      <NotificationSection />
      <AccountSection />
    </Screen>
  );
}
