import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFooter } from './ScreenFooter';

/** A `ScreenFooter` that stays above the keyboard. */
export function FormFooter({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ScreenFooter>{children}</ScreenFooter>
    </KeyboardStickyView>
  );
}
