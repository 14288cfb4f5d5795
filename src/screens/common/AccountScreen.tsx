import { AccountSection } from '@/src/components/account/AccountSection';
import { ProfileCard } from '@/src/components/account/ProfileCard';
import { NavHeader, Screen } from '@/src/components/ui';

/** The part of Settings that needs no organization. */
export function AccountScreen() {
  return (
    <Screen header={<NavHeader title="Your account" />}>
      <ProfileCard />
      <AccountSection />
    </Screen>
  );
}
