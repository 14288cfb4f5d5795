import { TextField, type TextFieldProps } from '../ui';

export function TaxIdField(props: TextFieldProps) {
  return (
    <TextField
      icon="document-text-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}
