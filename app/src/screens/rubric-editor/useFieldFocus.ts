import { useRef } from 'react';
import type { TextInput } from 'react-native';
import type { TextFieldProps } from '../../components/TextField';

type FocusProps = Pick<TextFieldProps, 'ref' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

export interface FieldFocus {
  focusField: (fieldId: string) => void;
  /** Returns the props that register a field, and make its return key focus the following one. */
  getFocusProps: (fieldId: string) => FocusProps;
}

export function useFieldFocus(fieldIds: string[]): FieldFocus {
  const inputsById = useRef(new Map<string, TextInput | null>());

  function focusField(fieldId: string): void {
    inputsById.current.get(fieldId)?.focus();
  }

  function getFocusProps(fieldId: string): FocusProps {
    const ref = (input: TextInput | null): void => {
      inputsById.current.set(fieldId, input);
    };
    const nextFieldId = fieldIds[fieldIds.indexOf(fieldId) + 1];
    if (nextFieldId === undefined) return { ref, returnKeyType: 'done' };
    return {
      ref,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => focusField(nextFieldId),
    };
  }

  return { focusField, getFocusProps };
}
