import { AppHeader, Screen } from '../../components/ui';

export function LiveMapScreen() {
  return <Screen header={<AppHeader title="Map" />}>{null}</Screen>;
}
