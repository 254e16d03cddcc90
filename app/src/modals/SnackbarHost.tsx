import { createContext, useCallback, useContext, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useFooterHeight } from '../components/ScreenFooter';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { RADII, SCREEN_PADDING } from '../theme';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 10_000;

interface SnackbarContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Null dismisses the current snackbar. */
type ShowSnackbar = (content: SnackbarContent | null) => void;

const ShowSnackbarContext = createContext<ShowSnackbar>(() => undefined);

/** The snackbar outlives the calling screen, and replaces the previous one. */
export function useShowSnackbar(): ShowSnackbar {
  return useContext(ShowSnackbarContext);
}

function VisibleSnackbar({
  message,
  action,
  onDismiss,
}: SnackbarContent & { onDismiss: () => void }): ReactElement {
  const footerHeight = useFooterHeight();
  useAnnouncement(message);
  return (
    <KeyboardStickyView pointerEvents="box-none" style={styles.layer}>
      <Snackbar
        visible
        action={action}
        duration={action ? DURATION_WITH_ACTION_MS : DURATION_MS}
        onDismiss={onDismiss}
        wrapperStyle={{ bottom: footerHeight }}
        style={styles.snackbar}
      >
        {message}
      </Snackbar>
    </KeyboardStickyView>
  );
}

/** Renders the snackbar above `children`, including their modals. */
export function SnackbarHost({ children }: { children: ReactNode }): ReactElement {
  const [snackbar, setSnackbar] = useState<{ id: number; content: SnackbarContent | null }>({
    id: 0,
    content: null,
  });
  const showSnackbar = useCallback<ShowSnackbar>(
    (content) => setSnackbar(({ id }) => ({ id: id + 1, content })),
    [],
  );

  // An action may show another snackbar, which the dismissal of this one must not remove.
  function dismissSnackbar(): void {
    setSnackbar((current) => (current.id === snackbar.id ? { ...current, content: null } : current));
  }

  return (
    <ShowSnackbarContext value={showSnackbar}>
      {children}
      {snackbar.content && (
        <VisibleSnackbar key={snackbar.id} {...snackbar.content} onDismiss={dismissSnackbar} />
      )}
    </ShowSnackbarContext>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  snackbar: { marginHorizontal: SCREEN_PADDING, borderRadius: RADII.card },
});
