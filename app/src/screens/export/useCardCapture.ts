import { useState } from 'react';
import type { View } from 'react-native';
import { CARD_IMAGE_SIZE } from '../../export/cardFrameLayout';
import type { ExportCard } from '../../export/cards';
import { useRuntime } from '../../store/hooks';
import type { CaptureRequest } from './CaptureLayer';

interface CardCapture {
  /** The caller renders a `CaptureLayer` with it. */
  captureRequest: CaptureRequest | null;
  /** Resolves to the PNG's URI. Calls must not overlap, and one made after the caller unmounts never settles. */
  captureCard: (card: ExportCard) => Promise<string>;
}

export function useCardCapture(): CardCapture {
  const { imageCapture } = useRuntime().services;
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest | null>(null);

  async function captureCard(card: ExportCard): Promise<string> {
    try {
      const view = await new Promise<View>((onMounted) => setCaptureRequest({ card, onMounted }));
      return await imageCapture.capturePng(view, { fileName: card.fileName, ...CARD_IMAGE_SIZE });
    } finally {
      setCaptureRequest(null);
    }
  }

  return { captureRequest, captureCard };
}
