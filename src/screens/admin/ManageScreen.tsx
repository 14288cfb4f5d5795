import { AppHeader, Screen } from '../../components/ui';

export function ManageScreen() {
  return <Screen header={<AppHeader title="Manage" />}>{null}</Screen>;
}
