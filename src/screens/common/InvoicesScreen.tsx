import { AppHeader, Screen } from '../../components/ui';

export function InvoicesScreen() {
  return <Screen header={<AppHeader title="Invoices" />}>{null}</Screen>;
}
