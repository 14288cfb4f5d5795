import { AccountSection } from '../../components/account/AccountSection';
import { ProfileCard } from '../../components/account/ProfileCard';
import { NavHeader, Screen } from '../../components/ui';

/** The part of Settings that needs no organization. */
export function AccountScreen() {
  return (
    <Screen header={<NavHeader title="Your account" />}>
      <ProfileCard />
      <AccountSection />
    </Screen>
  );
}
