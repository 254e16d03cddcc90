import { type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { KeepVotesDialog } from '../../modals/share/KeepVotesDialog';
import { storeAllFinalVotes } from '../../sharing/deleteAllSharedCopies';
import { useAppStore, useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { countShares } from './countShares';

interface DeleteAllSharesDialogProps {
  onConfirm: (options: { shouldKeepVotes: boolean }) => void;
  onCancel: () => void;
}

export function DeleteAllSharesDialog({ onConfirm, onCancel }: DeleteAllSharesDialogProps): ReactElement {
  const runtime = useRuntime();
  const { onlineCount, unlinkedCount } = useAppStore(countShares);
  return (
    <KeepVotesDialog
      title={getText('deleteAllShares.title', { count: onlineCount })}
      message={getText('deleteAllShares.message', { count: onlineCount })}
      cachedVotesMessage={getText('deleteAllShares.cachedMessage')}
      // Votes are kept with an evaluation, so an unlinked copy has none to keep.
      canKeepVotes={onlineCount > unlinkedCount}
      storeVotes={() => storeAllFinalVotes(runtime)}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      {unlinkedCount > 0 && (
        <AppText variant="caption" color="textSecondary">
          {getText('deleteAllShares.unlinkedCount', { count: unlinkedCount })}
        </AppText>
      )}
    </KeepVotesDialog>
  );
}
