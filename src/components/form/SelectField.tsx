import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useInputStyles } from './inputStyles';

interface SelectFieldProps extends FieldProps {
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  valueText,
  placeholder = '',
  icon,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const styles = useInputStyles();
  const text = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[styles.box, fieldProps.error !== undefined && styles.invalid]}
      >
        {icon && <Icon name={icon} size={20} />}
        <AppText variant="input" color={valueText ? 'text' : 'secondaryText'} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" />
      </Touchable>
    </Field>
  );
}
