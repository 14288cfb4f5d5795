import { AppHeader, Screen } from '../../components/ui';

export function DispatchScreen() {
  return <Screen header={<AppHeader title="Dispatch" />}>{null}</Screen>;
}
