import { useRef, type ReactElement } from 'react';
import type { Text } from 'react-native';
import { AppText, type AppTextProps } from '../components/AppText';
import { useRuntime } from '../store/hooks';

/** Takes the screen reader's focus once it is laid out, because the control that opened the modal is now hidden. */
export function ModalTitle(textProps: AppTextProps): ReactElement {
  const { system } = useRuntime().services;
  const titleRef = useRef<Text>(null);

  function focusTitle(): void {
    if (titleRef.current) system.setAccessibilityFocus(titleRef.current);
  }

  return <AppText ref={titleRef} role="heading" variant="title" onLayout={focusTitle} {...textProps} />;
}
