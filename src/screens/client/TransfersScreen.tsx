import { AppHeader, Screen } from '../../components/ui';

export function TransfersScreen() {
  return <Screen header={<AppHeader title="Transfers" />}>{null}</Screen>;
}
