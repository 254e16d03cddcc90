import { useEffect, useRef, useState } from 'react';
import type { ExportCard } from '../../export/cards';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useShowSnackbar } from '../../modals/SnackbarHost';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import type { CaptureRequest } from './CaptureLayer';
import { useCardCapture } from './useCardCapture';

export type CardActionStatus =
  | { name: 'idle' | 'sharing' | 'permission-denied' }
  | { name: 'saving' | 'save-failed'; cards: ExportCard[]; savedCount: number };

interface CardActions {
  status: CardActionStatus;
  captureRequest: CaptureRequest | null;
  /** Adds `cards` to the photo library one at a time, from `startIndex`. Leaving the screen stops it. */
  saveCards: (cards: ExportCard[], startIndex: number) => void;
  shareCard: (card: ExportCard) => void;
}

export function useCardActions(): CardActions {
  const { files, photoLibrary } = useRuntime().services;
  const showSnackbar = useShowSnackbar();
  const { captureRequest, captureCard } = useCardCapture();
  const [status, setStatus] = useState<CardActionStatus>({ name: 'idle' });
  // Saving and sharing use the same capture layer, so they exclude each other.
  const [runExclusively] = useAsyncAction((action: () => Promise<void>) => action());
  const isSavingRef = useRef(false);

  useEffect(
    () => () => {
      if (isSavingRef.current) showSnackbar({ message: getText('export.saveStopped') });
    },
    [showSnackbar],
  );

  async function saveCards(cards: ExportCard[], startIndex: number): Promise<void> {
    let savedCount = startIndex;
    try {
      if (!(await photoLibrary.requestAddPermission())) return setStatus({ name: 'permission-denied' });
      isSavingRef.current = true;
      for (const card of cards.slice(startIndex)) {
        setStatus({ name: 'saving', cards, savedCount });
        await photoLibrary.saveImage(await captureCard(card));
        savedCount += 1;
      }
      setStatus({ name: 'idle' });
      showSnackbar({ message: getText('export.saved', { count: savedCount }) });
    } catch {
      setStatus({ name: 'save-failed', cards, savedCount });
    } finally {
      isSavingRef.current = false;
    }
  }

  async function shareCard(card: ExportCard): Promise<void> {
    setStatus({ name: 'sharing' });
    try {
      await files.shareImage(await captureCard(card));
    } catch {
      showSnackbar({ message: getText('export.shareFailed') });
    }
    setStatus({ name: 'idle' });
  }

  return {
    status,
    captureRequest,
    saveCards: (cards, startIndex) => runExclusively(() => saveCards(cards, startIndex)),
    shareCard: (card) => runExclusively(() => shareCard(card)),
  };
}
