import { CURRENCY_NAMES } from '@/domain';
import { OptionSheet } from '../overlays/OptionSheet';

const CURRENCY_OPTIONS = Object.entries(CURRENCY_NAMES).map(([currency, name]) => ({
  value: currency,
  label: `${currency} · ${name}`,
}));

interface CurrencySheetProps {
  value: string;
  onChange: (currency: string) => void;
  onClose: () => void;
}

export function CurrencySheet(props: CurrencySheetProps) {
  return <OptionSheet label="Currency" options={CURRENCY_OPTIONS} {...props} />;
}
