import type { ReactElement } from 'react';
import { getText } from '../translations/getText';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Pick<
  DialogProps,
  'icon' | 'title' | 'message' | 'children' | 'hasTextField'
> {
  confirmLabel: string;
  cancelLabel?: string;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = getText('common.cancel'),
  isConfirmDisabled,
  onConfirm,
  onCancel,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      {...dialogProps}
      tone="danger"
      onDismiss={onCancel}
      buttons={[
        { label: confirmLabel, variant: 'danger', onPress: onConfirm, isDisabled: isConfirmDisabled },
        { label: cancelLabel, variant: 'secondary', onPress: onCancel },
      ]}
    />
  );
}
