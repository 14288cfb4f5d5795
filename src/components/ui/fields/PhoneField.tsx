import MaskInput from 'react-native-mask-input';
import { TextField, type InputProps, type TextFieldProps } from './TextField';

/** Countries differ in length and grouping, so the mask limits only which characters appear. */
function getPhoneMask(text = ''): RegExp[] {
  return Array.from(text, () => /[\d\s+()./-]/);
}

function PhoneInput(props: InputProps) {
  return <MaskInput {...props} mask={getPhoneMask} />;
}

export function PhoneField(props: TextFieldProps) {
  return (
    <TextField
      Input={PhoneInput}
      icon="call-outline"
      inputMode="tel"
      enterKeyHint="done"
      autoComplete="tel"
      placeholder=""
      {...props}
    />
  );
}
