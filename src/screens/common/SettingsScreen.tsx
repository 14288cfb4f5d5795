import { AppHeader, Screen } from '../../components/ui';

export function SettingsScreen() {
  return <Screen header={<AppHeader title="Settings" />}>{null}</Screen>;
}
