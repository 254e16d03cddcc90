import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { AppText } from '../components/AppText';
import { Button, type ButtonProps } from '../components/Button';
import type { IconName } from '../components/Icon';
import { IconTile, type Tone } from '../components/IconTile';
import { ModalLayer } from './ModalLayer';
import { ModalTitle } from './ModalTitle';

export interface DialogProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** Stacked from top to bottom. */
  buttons: ButtonProps[];
  onDismiss: () => void;
  /** Content between the message and the buttons. */
  children?: ReactNode;
  hasTextField?: boolean;
}

/** Open while mounted. The content scrolls, and the buttons stay visible. */
export function Dialog({
  icon,
  tone,
  title,
  message,
  buttons,
  onDismiss,
  children,
  hasTextField = false,
}: DialogProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  // The keyboard shrinks the scroll view, and a text field is the last of its content.
  function revealTextField(): void {
    if (hasTextField && isKeyboardVisible) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ModalLayer variant="dialog" onDismiss={onDismiss}>
      <ScrollView
        ref={scrollViewRef}
        onLayout={revealTextField}
        onContentSizeChange={revealTextField}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <IconTile name={icon} tone={tone} />
        <ModalTitle key={title}>{title}</ModalTitle>
        <AppText color="textSecondary">{message}</AppText>
        {children}
      </ScrollView>
      <View style={styles.buttons}>
        {buttons.map((buttonProps) => (
          <Button key={buttonProps.label} {...buttonProps} />
        ))}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: { padding: 20, paddingBottom: 8, gap: 12 },
  buttons: { padding: 20, paddingTop: 8, gap: 8 },
});
