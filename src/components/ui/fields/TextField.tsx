import { useState, type ComponentType, type ReactNode, type RefAttributes } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/src/theme/colors';
import { fontFamilies, MAX_FONT_SCALE, typeScale } from '@/src/theme/typeScale';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { FieldError } from './fieldParts';

// These set no line height, which would push the text off centre on iOS.
const SIZE_STYLES = {
  compact: { minHeight: 48, fontFamily: fontFamilies.medium, fontSize: typeScale.body.size },
  regular: { minHeight: 54, fontFamily: fontFamilies.medium, fontSize: typeScale.body.size },
  large: { minHeight: 62, fontFamily: fontFamilies.extrabold, fontSize: typeScale.title.size },
  amount: { minHeight: 84, fontFamily: fontFamilies.extrabold, fontSize: typeScale.amount.size },
};
const BASE_STYLE = {
  flex: 1,
  minWidth: 0,
  color: colors.text,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;
const MULTILINE_STYLE = { minHeight: 88, paddingVertical: 16, textAlignVertical: 'top' } as const;

export type InputProps = TextInputProps & RefAttributes<TextInput>;

export interface TextFieldProps extends Omit<InputProps, 'style' | 'className'> {
  label: string;
  /** For a field that a section label or its placeholder already names on screen. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  size?: keyof typeof SIZE_STYLES;
  Input?: ComponentType<InputProps>;
}

function getBorderClass(hasError: boolean, isFocused: boolean): string {
  if (hasError) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-borderStrong';
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  trailing,
  size = 'regular',
  Input = TextInput,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = getBorderClass(Boolean(error), isFocused);

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text variant="labelStrong" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center gap-3 rounded-field border bg-field px-4 ${borderClass}`}
      >
        {icon && (
          <View className={inputProps.multiline ? 'self-start pt-4' : 'self-center'}>
            <Icon name={icon} />
          </View>
        )}
        <Input
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          {...inputProps}
          style={[BASE_STYLE, SIZE_STYLES[size], inputProps.multiline && MULTILINE_STYLE]}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="label" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
