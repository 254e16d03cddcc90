import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBackButton } from '../hooks/useAndroidBackButton';
import { createThemedStyles, RADII } from '../theme';
import { SetModalCountContext } from './ModalHost';

const ENTERING_ANIMATION = FadeIn.duration(150);

interface ModalLayerProps {
  variant: 'dialog' | 'sheet';
  /** Called on a backdrop press, Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
}

/**
 * The backdrop and surface of `Dialog` and `Sheet`. Paper's `Modal` is not used: it ignores the keyboard, and
 * on iOS its inner layer drops `flexShrink`, so tall content overflows instead of scrolling.
 */
export function ModalLayer({ variant, onDismiss, children }: ModalLayerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const setModalCount = useContext(SetModalCountContext);
  useAndroidBackButton(onDismiss);

  useEffect(() => {
    setModalCount((count) => count + 1);
    Keyboard.dismiss();
    return () => setModalCount((count) => count - 1);
  }, [setModalCount]);

  const isDialog = variant === 'dialog';
  const margins = { marginTop: insets.top, marginBottom: isDialog ? insets.bottom : 0 };
  return (
    <Portal>
      <Animated.View entering={ENTERING_ANIMATION} style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <Pressable aria-hidden focusable={false} onPress={onDismiss} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.frame}>
          <View
            pointerEvents="box-none"
            style={[styles.frame, isDialog ? styles.dialogFrame : styles.sheetFrame, margins]}
          >
            <View
              role="dialog"
              aria-modal
              onAccessibilityEscape={onDismiss}
              style={[styles.surface, styles[variant]]}
            >
              {children}
            </View>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  frame: { flex: 1 },
  dialogFrame: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: 20, paddingVertical: 12 },
  sheetFrame: { justifyContent: 'flex-end', paddingTop: 24 },
  surface: { flexShrink: 1, overflow: 'hidden', borderWidth: 1, borderColor: colors.border },
  dialog: { width: '100%', maxWidth: 420, borderRadius: RADII.modal, backgroundColor: colors.surface },
  sheet: {
    borderTopLeftRadius: RADII.modal,
    borderTopRightRadius: RADII.modal,
    borderBottomWidth: 0,
    backgroundColor: colors.background,
  },
}));
