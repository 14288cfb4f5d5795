import { FieldButton } from './fieldParts';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      isLabelHidden
      size="compact"
      icon="search-outline"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <FieldButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
