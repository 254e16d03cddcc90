import { MAX_BACKUP_BYTES } from '@rankshape/core';
import type { ReactElement } from 'react';
import { BackupError } from '../../backup/backupError';
import { Dialog } from '../../modals/Dialog';
import { getText } from '../../translations/getText';

const MAX_MEGABYTES = MAX_BACKUP_BYTES / 1_000_000;

function describeSaveError(error: unknown): string {
  const isTooLarge = error instanceof BackupError && error.reason === 'too-large';
  return isTooLarge ? getText('backup.tooLarge', { maxMegabytes: MAX_MEGABYTES }) : getText('backup.failed');
}

function describeRestoreError(error: unknown): string {
  const { reason, subject } = error instanceof BackupError ? error : new BackupError('unreadable');
  const cause = getText(`restore.errors.${reason}`, { name: subject, maxMegabytes: MAX_MEGABYTES });
  return getText('restore.errorMessage', { cause });
}

interface BackupErrorDialogProps {
  operation: 'backup' | 'restore';
  error: unknown;
  onClose: () => void;
}

export function BackupErrorDialog({ operation, error, onClose }: BackupErrorDialogProps): ReactElement {
  return (
    <Dialog
      icon="file-alert-outline"
      tone="danger"
      title={getText(`${operation}.errorTitle`)}
      message={operation === 'backup' ? describeSaveError(error) : describeRestoreError(error)}
      buttons={[{ label: getText('common.ok'), onPress: onClose }]}
      onDismiss={onClose}
    />
  );
}
