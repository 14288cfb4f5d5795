import { TextField, type TextFieldProps } from './TextField';

const PLACEHOLDER = (0).toLocaleString(undefined, { minimumFractionDigits: 2 });

/** Holds the text as typed. `parseAmountCents` reads it. */
export function AmountField(props: TextFieldProps) {
  return (
    <TextField
      size="large"
      inputMode="decimal"
      enterKeyHint="done"
      placeholder={PLACEHOLDER}
      {...props}
    />
  );
}
