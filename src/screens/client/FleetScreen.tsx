import { AppHeader, Screen } from '../../components/ui';

export function FleetScreen() {
  return <Screen header={<AppHeader title="Fleet" />}>{null}</Screen>;
}
