import { AppHeader, Screen } from '../../components/ui';

export function DriverHomeScreen() {
  return <Screen header={<AppHeader title="Missions" />}>{null}</Screen>;
}
