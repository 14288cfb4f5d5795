import { TextField, type TextFieldProps } from './TextField';

/** Holds the text as typed. `parseAmountCents` reads it. */
export function AmountField(props: TextFieldProps) {
  return <TextField size="large" inputMode="decimal" placeholder="0.00" {...props} />;
}
