import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../list-items/ListRow';
import { createShare } from '../../sharing/createShare';
import { findPayloadFailure } from '../../sharing/sharedPayload';
import { useVoteCache } from '../../sharing/useVoteCache';
import { useEvaluation, useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { Sheet } from '../Sheet';
import { DiscardVotesDialog } from './DiscardVotesDialog';
import { FailureBanner } from './FailureBanner';
import { useSharingAction } from './useSharingAction';

export interface ShareSheetProps {
  evaluationId: string;
  onDismiss: () => void;
}

export function CreateLinkSheet({ evaluationId, onDismiss }: ShareSheetProps): ReactElement {
  const runtime = useRuntime();
  const { evaluation, rubric } = useEvaluation(evaluationId);
  const { hasStoredVotes, isLoading } = useVoteCache(evaluationId);
  const [isConfirming, setIsConfirming] = useState(false);
  const [createLink, isCreating, outcome] = useSharingAction(() => createShare(runtime, evaluationId));
  const blockingFailure = runtime.services.voting ? findPayloadFailure(evaluation) : 'unavailable';

  if (isConfirming) {
    return (
      <DiscardVotesDialog
        message={getText('discardVotes.newLinkMessage')}
        onConfirm={createLink}
        onClose={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <Sheet title={getText('shareSheet.titles.unshared')} onDismiss={onDismiss}>
      <AppText color="textSecondary">{getText('shareSheet.introduction')}</AppText>
      <CardGroup>
        <ListRow
          leading={<IconTile name="cloud-upload-outline" />}
          title={getText('shareSheet.uploaded')}
          subtitle={getText('shareSheet.uploadedDetail', {
            count: evaluation.participants.length,
            categoryCount: rubric.categories.length,
          })}
        />
        <ListRow
          leading={<IconTile name="cellphone-lock" />}
          title={getText('shareSheet.private')}
          subtitle={getText('shareSheet.privateDetail')}
        />
      </CardGroup>
      <FailureBanner outcome={blockingFailure ?? outcome} />
      <Button
        icon="link-variant"
        label={getText('shareSheet.create')}
        isDisabled={blockingFailure !== undefined}
        isLoading={isCreating || isLoading}
        onPress={hasStoredVotes ? () => setIsConfirming(true) : createLink}
      />
    </Sheet>
  );
}
