import type { ReactElement } from 'react';
import type { Backup } from '../../backup/backupFormat';
import { restoreBackup, type RestorePlan } from '../../backup/restoreBackup';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { Sheet } from '../../modals/Sheet';
import { useShowSnackbar } from '../../modals/SnackbarHost';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { BackupContents } from './BackupContents';

export interface RestorePreview {
  backup: Backup;
  plan: RestorePlan;
}

function formatDate(timestamp: string): string {
  return new Date(timestamp).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
}

function describePlan({ changes, rubricOutcomes, evaluationOutcomes }: RestorePlan): string {
  if (changes.length === 0) return getText('restore.nothingToAdd');
  const hasCopies = [...rubricOutcomes, ...evaluationOutcomes].includes('copied');
  return getText(hasCopies ? 'restore.addsCopies' : 'restore.addsOnly');
}

export function RestoreSheet({
  backup,
  plan,
  onClose,
}: RestorePreview & { onClose: () => void }): ReactElement {
  const runtime = useRuntime();
  const showSnackbar = useShowSnackbar();

  const [confirmRestore, isRestoring] = useAsyncAction(async () => {
    const isStored = await restoreBackup(runtime, backup);
    onClose();
    showSnackbar({ message: getText(isStored ? 'restore.done' : 'restore.notStored') });
  });

  return (
    <Sheet title={getText('restore.title')} onDismiss={onClose}>
      <Section title={getText('restore.savedAt', { date: formatDate(backup.createdAt) })}>
        <BackupContents backup={backup} plan={plan} />
      </Section>
      <AppText variant="caption" color="textSecondary">
        {describePlan(plan)}
      </AppText>
      {plan.changes.length > 0 ? (
        <Button
          icon="tray-arrow-down"
          label={getText('restore.confirm')}
          isLoading={isRestoring}
          onPress={confirmRestore}
        />
      ) : (
        <Button variant="secondary" label={getText('common.done')} onPress={onClose} />
      )}
    </Sheet>
  );
}
