import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SCREEN_PADDING } from '../theme';
import { useFooterHeight } from './ScreenFooter';

/** The space kept below the caret for the rest of the field and its error message. */
const FIELD_CLEARANCE = 56;

/** Keeps the focused field above the keyboard and a `FormFooter`. */
export function FormScrollView(
  scrollViewProps: ComponentProps<typeof KeyboardAwareScrollView>,
): ReactElement {
  const footerHeight = useFooterHeight();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { padding: SCREEN_PADDING, gap: 16 },
});
