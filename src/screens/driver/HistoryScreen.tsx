import { AppHeader, Screen } from '../../components/ui';

export function HistoryScreen() {
  return <Screen header={<AppHeader title="History" />}>{null}</Screen>;
}
