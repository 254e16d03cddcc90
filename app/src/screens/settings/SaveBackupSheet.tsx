import type { ReactElement } from 'react';
import { toBackupFile, type CreatedBackup } from '../../backup/createBackup';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Sheet } from '../../modals/Sheet';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { BackupContents } from './BackupContents';

interface SaveBackupSheetProps extends CreatedBackup {
  onError: (error: unknown) => void;
  onClose: () => void;
}

export function SaveBackupSheet({
  backup,
  omittedCount,
  onError,
  onClose,
}: SaveBackupSheetProps): ReactElement {
  const { files } = useRuntime().services;

  // The system share sheet does not report whether the file was saved, so there is no confirmation.
  const [shareBackup, isSharing] = useAsyncAction(async () => {
    try {
      await files.shareTextFile(toBackupFile(backup));
    } catch (error) {
      onError(error);
    }
    onClose();
  });

  return (
    <Sheet title={getText('backup.title')} onDismiss={onClose}>
      {omittedCount > 0 && (
        <Banner icon="file-alert-outline" message={getText('backup.omitted', { count: omittedCount })} />
      )}
      <BackupContents backup={backup} />
      <AppText variant="caption" color="textSecondary">
        {getText('backup.fileWarning')}
      </AppText>
      <Button
        icon="tray-arrow-up"
        label={getText('backup.confirm')}
        isLoading={isSharing}
        onPress={shareBackup}
      />
    </Sheet>
  );
}
