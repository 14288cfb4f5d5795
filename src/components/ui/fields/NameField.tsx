import { TextField, type TextFieldProps } from './TextField';

export function NameField(props: TextFieldProps) {
  return (
    <TextField
      icon="person-outline"
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...props}
    />
  );
}
