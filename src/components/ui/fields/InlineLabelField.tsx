import { TextInput, View } from 'react-native';
import { Text } from '../display/Text';
import { TextField, type InputProps, type TextFieldProps } from './TextField';

/** The input fills the box behind its label, so the whole box is its touch target. */
const INPUT_STYLE = { flex: undefined, paddingHorizontal: 0, paddingTop: 25, paddingBottom: 7 };

function LabelledInput(props: InputProps) {
  return (
    <View className="flex-1">
      <View className="absolute top-[7px]" aria-hidden style={{ pointerEvents: 'none' }}>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
          {props['aria-label']}
        </Text>
      </View>
      <TextInput {...props} style={[props.style, INPUT_STYLE]} />
    </View>
  );
}

/** A text field with its label inside the box, for screens with little vertical space. */
export function InlineLabelField(props: TextFieldProps) {
  return <TextField {...props} isLabelHidden Input={LabelledInput} />;
}
