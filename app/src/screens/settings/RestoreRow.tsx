import { useState, type ReactElement } from 'react';
import { readBackup } from '../../backup/readBackup';
import { planRestore } from '../../backup/restoreBackup';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { ActionRow } from '../../list-items/ActionRow';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { BackupErrorDialog } from './BackupErrorDialog';
import { RestoreSheet, type RestorePreview } from './RestoreSheet';

export function RestoreRow(): ReactElement {
  const runtime = useRuntime();
  const [preview, setPreview] = useState<RestorePreview | null>(null);
  const [error, setError] = useState<unknown>(null);

  async function loadPreview(): Promise<void> {
    const file = await runtime.services.files.pickFile();
    if (!file) return;
    const backup = await readBackup(file);
    setPreview({ backup, plan: await planRestore(runtime, backup) });
  }
  const [pickBackup, isLoading] = useAsyncAction(() => loadPreview().catch(setError));

  return (
    <>
      <ActionRow
        icon="tray-arrow-down"
        title={getText('restore.title')}
        subtitle={getText('restore.subtitle')}
        hasChevron
        isLoading={isLoading}
        onPress={pickBackup}
      />
      {preview && <RestoreSheet {...preview} onClose={() => setPreview(null)} />}
      {error !== null && (
        <BackupErrorDialog operation="restore" error={error} onClose={() => setError(null)} />
      )}
    </>
  );
}
