import { BrandHeader, PageTitle, Screen } from '../../components/ui';

export function JoinOrganizationScreen() {
  return (
    <Screen header={<BrandHeader />}>
      <PageTitle
        title="Ask your admin for an invite"
        message="You’re not in an organization yet. Your admin can email you a code to join."
      />
    </Screen>
  );
}
