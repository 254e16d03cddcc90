import { useState, type ReactElement } from 'react';
import { Card, CardGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ActionRow } from '../../list-items/ActionRow';
import { ListRow } from '../../list-items/ListRow';
import { closeVoting, reopenVoting } from '../../sharing/shareActions';
import { getVotingState } from '../../sharing/shareSelectors';
import { useVoteCache } from '../../sharing/useVoteCache';
import type { ActiveShare } from '../../storage/shareRecord';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { Sheet } from '../Sheet';
import { DeleteSharedCopyDialog } from './DeleteSharedCopyDialog';
import { FailureBanner } from './FailureBanner';
import { LinkActions } from './LinkActions';
import { QrCodeCard } from './QrCodeCard';
import { useSharingAction } from './useSharingAction';

export function ManageLinkSheet({
  share,
  onDismiss,
}: {
  share: ActiveShare;
  onDismiss: () => void;
}): ReactElement {
  const { evaluationId, linkId, open, sharedPayload } = share;
  const runtime = useRuntime();
  const voteCount = useVoteCache(evaluationId).cache?.votes.length ?? 0;
  const url = runtime.services.voting?.getVoterUrl(linkId);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [toggleVoting, isToggling, outcome] = useSharingAction(() =>
    open ? closeVoting(runtime, evaluationId) : reopenVoting(runtime, evaluationId),
  );

  if (isConfirmingDelete) {
    return (
      <DeleteSharedCopyDialog
        share={share}
        cachedVoteCount={voteCount}
        onDelete={onDismiss}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    );
  }
  return (
    <Sheet title={getText(`shareSheet.titles.${getVotingState(share)}`)} onDismiss={onDismiss}>
      {open && url !== undefined && (
        <>
          <QrCodeCard url={url} voteCount={voteCount} />
          <LinkActions url={url} title={sharedPayload.title} />
        </>
      )}
      {!open && (
        <Card>
          <ListRow
            leading={<IconTile name="account-group-outline" />}
            title={getText('sharing.voteCount', { count: voteCount })}
            subtitle={getText('shareSheet.closedDetail')}
          />
        </Card>
      )}
      <FailureBanner outcome={url === undefined ? 'unavailable' : outcome} />
      <CardGroup>
        <ActionRow
          icon={open ? 'lock-outline' : 'lock-open-variant-outline'}
          title={getText(open ? 'shareSheet.close' : 'shareSheet.reopen')}
          subtitle={getText(open ? 'shareSheet.closeDetail' : 'shareSheet.reopenDetail')}
          isLoading={isToggling}
          onPress={toggleVoting}
        />
        <ActionRow
          icon="link-variant-off"
          tone="danger"
          title={getText('shareSheet.delete')}
          subtitle={getText('shareSheet.deleteDetail')}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </CardGroup>
    </Sheet>
  );
}
