import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { createShare } from '../../sharing/createShare';
import { deleteSharedCopy } from '../../sharing/shareActions';
import { getVotingState } from '../../sharing/shareSelectors';
import { useActiveShare } from '../../sharing/useActiveShare';
import { useVoteCache } from '../../sharing/useVoteCache';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { Sheet } from '../Sheet';
import { CreateLinkContent } from './CreateLinkContent';
import { DeleteSharedCopyDialog } from './DeleteSharedCopyDialog';
import { DiscardVotesDialog } from './DiscardVotesDialog';
import { ManageLinkContent } from './ManageLinkContent';
import { useSharingAction } from './useSharingAction';

interface ShareSheetProps {
  evaluationId: string;
  onDismiss: () => void;
}

/** A confirmation replaces the sheet, so that a screen reader only ever has one modal. */
export function ShareSheet({ evaluationId, onDismiss }: ShareSheetProps): ReactElement {
  const runtime = useRuntime();
  const share = useActiveShare(evaluationId);
  const { cache, hasStoredVotes, isLoading } = useVoteCache(evaluationId);
  const voteCount = cache?.votes.length ?? 0;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [recordIdToDelete, setRecordIdToDelete] = useState<string | null>(null);
  const [createLink, isCreating, creationOutcome] = useSharingAction(() =>
    createShare(runtime, evaluationId),
  );

  if (isConfirmingDiscard) {
    return (
      <DiscardVotesDialog
        message={getText('discardVotes.newLinkMessage')}
        onConfirm={createLink}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  if (share && share.id === recordIdToDelete && !share.isGone) {
    return (
      <DeleteSharedCopyDialog
        share={share}
        cachedVoteCount={voteCount}
        onDelete={onDismiss}
        onCancel={() => setRecordIdToDelete(null)}
      />
    );
  }
  return (
    <Sheet
      title={getText(`shareSheet.titles.${share ? getVotingState(share) : 'unshared'}`)}
      onDismiss={onDismiss}
    >
      {!share && (
        <CreateLinkContent
          evaluationId={evaluationId}
          isPending={isCreating || isLoading}
          outcome={creationOutcome}
          onCreate={hasStoredVotes ? () => setIsConfirmingDiscard(true) : createLink}
        />
      )}
      {share && !share.isGone && (
        <ManageLinkContent
          share={share}
          voteCount={voteCount}
          onRequestDelete={() => setRecordIdToDelete(share.id)}
        />
      )}
      {share?.isGone && (
        <>
          <AppText color="textSecondary">{getText('shareSheet.goneMessage')}</AppText>
          <Button
            icon="link-variant-off"
            label={getText('sharing.unlink')}
            onPress={() => void deleteSharedCopy(runtime, evaluationId, { shouldKeepVotes: true })}
          />
        </>
      )}
    </Sheet>
  );
}
