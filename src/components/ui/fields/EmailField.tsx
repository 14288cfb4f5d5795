import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: TextFieldProps) {
  return (
    <TextField
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      placeholder="name@company.com"
      {...props}
    />
  );
}
