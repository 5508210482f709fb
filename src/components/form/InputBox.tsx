import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useColors } from '../../context/ThemeContext';
import { MAX_FONT_SCALE_BY_VARIANT } from '../../theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { useInputStyles } from './inputStyles';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

export function InputBox({
  icon,
  prefix,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && !isInvalid && styles.focused,
        isInvalid && styles.invalid,
        inputProps.readOnly && styles.readOnly,
      ]}
    >
      {icon && <Icon name={icon} size={20} />}
      {prefix ? (
        <AppText variant="input" color="secondaryText">
          {prefix}
        </AppText>
      ) : null}
      <TextInput
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT.input}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}
