import { useState, type ReactElement } from 'react';
import { createBackup, type CreatedBackup } from '../../backup/createBackup';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionRow } from '../../list-items/ActionRow';
import { useShowSnackbar } from '../../modals/SnackbarHost';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { BackupErrorDialog } from './BackupErrorDialog';
import { SaveBackupSheet } from './SaveBackupSheet';

export function SaveBackupRow(): ReactElement {
  const runtime = useRuntime();
  const showSnackbar = useShowSnackbar();
  const [preview, setPreview] = useState<CreatedBackup | null>(null);
  const [error, setError] = useState<unknown>(null);

  const [prepareBackup, isPreparing] = useAsyncAction(async () => {
    const { backup, omittedCount } = await createBackup(runtime);
    const hasData = backup.rubrics.length > 0 || backup.shares.length > 0 || omittedCount > 0;
    if (hasData) setPreview({ backup, omittedCount });
    else showSnackbar({ message: getText('backup.nothingToSave') });
  });

  return (
    <>
      <ActionRow
        icon="tray-arrow-up"
        title={getText('backup.title')}
        subtitle={getText('backup.subtitle')}
        hasChevron
        isLoading={isPreparing}
        onPress={prepareBackup}
      />
      {preview && <SaveBackupSheet {...preview} onError={setError} onClose={() => setPreview(null)} />}
      {error !== null && (
        <BackupErrorDialog operation="backup" error={error} onClose={() => setError(null)} />
      )}
    </>
  );
}
