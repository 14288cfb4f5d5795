import { useState } from 'react';
import { FieldButton } from './fieldParts';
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

export function PasswordField(props: TextFieldProps) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <FieldButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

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
