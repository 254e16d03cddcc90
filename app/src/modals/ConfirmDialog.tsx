import { useEffect, useState, type ReactElement } from 'react';
import { getText } from '../translations/getText';
import { Dialog, type DialogProps } from './Dialog';

export const DOUBLE_TAP_INTERVAL_MS = 500;

interface ConfirmDialogProps extends Pick<
  DialogProps,
  'icon' | 'title' | 'message' | 'children' | 'hasTextField'
> {
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  /** Set when this dialog replaces another one, so that the second tap of a double tap cannot confirm it. */
  isFollowUp?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = getText('common.cancel'),
  isConfirmDisabled,
  isFollowUp = false,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const [isDebouncing, setIsDebouncing] = useState(isFollowUp);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsDebouncing(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Dialog
      {...dialogProps}
      tone="danger"
      onDismiss={onCancel}
      buttons={[
        {
          label: confirmLabel,
          variant: 'danger',
          onPress: onConfirm,
          isDisabled: isConfirmDisabled || isDebouncing,
        },
        { label: cancelLabel, variant: 'secondary', onPress: onCancel },
      ]}
    />
  );
}
