import { useEffect, useRef, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { CARD_IMAGE_SIZE } from '../../export/cardFrameLayout';
import type { ExportCard } from '../../export/cards';
import { CardImage } from './card/CardImage';

export interface CaptureRequest {
  card: ExportCard;
  onMounted: (view: View) => void;
}

/**
 * Mounts `card` at the image's size in physical pixels. Render it behind an opaque sibling and outside any scroll
 * view: iOS captures only a view that is in the window, and neither hidden nor transparent.
 */
export function CaptureLayer({ card, onMounted }: CaptureRequest): ReactElement {
  const viewRef = useRef<View>(null);

  useEffect(() => {
    // An effect can run before its commit is queued on the UI thread. A capture in the next frame is queued after.
    const frameId = requestAnimationFrame(() => viewRef.current && onMounted(viewRef.current));
    return () => cancelAnimationFrame(frameId);
  }, [onMounted]);

  return (
    <View style={styles.layer}>
      <View ref={viewRef} collapsable={false} style={styles.target}>
        <CardImage card={card} width={CARD_IMAGE_SIZE.widthPx / PixelRatio.get()} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  target: { position: 'absolute', top: 0, left: 0 },
});
