import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type TextInput as NativeTextInput,
  type ViewStyle,
} from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { FieldMessage } from './FieldMessage';

export interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'mode' | 'ref'> {
  /** The accessibility label. A `SectionHeader` or the placeholder is the visible one. */
  label: string;
  errorMessage?: string | null;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<NativeTextInput>;
}

/** Has no `maxLength`, which would cut pasted text silently. Overlong text gets `errorMessage` instead. */
export function TextField({
  label,
  errorMessage,
  containerStyle,
  style,
  contentStyle,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View style={[styles.container, containerStyle]}>
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        error={Boolean(errorMessage)}
        style={[styles.input, style]}
        contentStyle={[inputProps.multiline && styles.multilineContent, contentStyle]}
        {...inputProps}
      />
      {errorMessage ? <FieldMessage message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  input: { fontSize: 16 },
  multilineContent: { minHeight: 72, paddingTop: 12, paddingBottom: 12 },
});
