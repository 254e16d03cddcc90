import { useState, type ReactElement } from 'react';
import { Card, CardGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ActionRow } from '../../list-items/ActionRow';
import { ListRow } from '../../list-items/ListRow';
import { closeVoting, reopenVoting } from '../../sharing/shareActions';
import type { ActiveShare } from '../../storage/shareRecord';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { FailureBanner } from './FailureBanner';
import { LinkActions } from './LinkActions';
import { QrCodeCard } from './QrCodeCard';
import { ShareStatusBanner } from './ShareStatusBanner';
import { useSharingAction } from './useSharingAction';

interface ManageLinkContentProps {
  share: ActiveShare;
  voteCount: number;
  onRequestDelete: () => void;
}

export function ManageLinkContent({
  share,
  voteCount,
  onRequestDelete,
}: ManageLinkContentProps): ReactElement {
  const { evaluationId, linkId, open, sharedPayload } = share;
  const runtime = useRuntime();
  const url = runtime.services.voting?.getVoterUrl(linkId);
  const [isOpenRequested, setIsOpenRequested] = useState(open);
  const [toggleVoting, isToggling, requestOutcome] = useSharingAction(() => {
    setIsOpenRequested(!open);
    return open ? closeVoting(runtime, evaluationId) : reopenVoting(runtime, evaluationId);
  });
  // A refresh can show that a request succeeded although its response was lost.
  const outcome = open === isOpenRequested ? 'ok' : requestOutcome;

  return (
    <>
      <ShareStatusBanner share={share} />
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
          onPress={onRequestDelete}
        />
      </CardGroup>
    </>
  );
}
