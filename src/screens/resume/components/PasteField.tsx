import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from '../../../components/form/TextField';

/** A field for a whole document. It scrolls, so that long text leaves its error in view. */
export function PasteField(props: TextFieldProps): ReactNode {
  return <TextField autoCorrect={false} {...props} multiline style={styles.input} />;
}

const styles = StyleSheet.create({ input: { height: 220 } });
