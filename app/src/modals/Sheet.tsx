import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../components/IconButton';
import { MAX_PINNED_FONT_SCALE, SCREEN_PADDING } from '../theme';
import { getText } from '../translations/getText';
import { ModalLayer } from './ModalLayer';
import { ModalTitle } from './ModalTitle';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Set when `children` is a virtualized list, which needs a fixed height and does its own scrolling. */
  listHeight?: number;
  children: ReactNode;
}

/** A bottom sheet with scrolling content. Open while mounted. */
export function Sheet({ title, onDismiss, listHeight, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer variant="sheet" onDismiss={onDismiss}>
      <View style={styles.titleRow}>
        <ModalTitle key={title} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} style={styles.title}>
          {title}
        </ModalTitle>
        <IconButton variant="muted" icon="close" label={getText('common.close')} onPress={onDismiss} />
      </View>
      {listHeight ? (
        <View style={[styles.list, { height: listHeight }]}>{children}</View>
      ) : (
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_PADDING }]}
        >
          {children}
        </ScrollView>
      )}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: SCREEN_PADDING,
    paddingBottom: 12,
  },
  title: { flex: 1, minWidth: 0 },
  list: { flexShrink: 1 },
  content: { paddingHorizontal: SCREEN_PADDING, gap: 12 },
});
