import type { ReactElement } from 'react';
import { getText } from '../../translations/getText';
import { ConfirmDialog } from '../ConfirmDialog';

interface DiscardVotesDialogProps {
  message: string;
  onConfirm: () => void;
  /** Called after either choice. */
  onClose: () => void;
}

export function DiscardVotesDialog({ message, onConfirm, onClose }: DiscardVotesDialogProps): ReactElement {
  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title={getText('discardVotes.title')}
      message={message}
      confirmLabel={getText('discardVotes.confirm')}
      onConfirm={() => {
        onConfirm();
        onClose();
      }}
      onCancel={onClose}
    />
  );
}
