import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../list-items/ListRow';
import type { SharingOutcome } from '../../sharing/sendRequest';
import { findPayloadFailure } from '../../sharing/sharedPayload';
import { useEvaluation, useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { FailureBanner } from './FailureBanner';

interface CreateLinkContentProps {
  evaluationId: string;
  isPending: boolean;
  outcome: SharingOutcome | null;
  onCreate: () => void;
}

export function CreateLinkContent({
  evaluationId,
  isPending,
  outcome,
  onCreate,
}: CreateLinkContentProps): ReactElement {
  const runtime = useRuntime();
  const { evaluation, rubric } = useEvaluation(evaluationId);
  const blockingFailure = runtime.services.voting ? findPayloadFailure(evaluation) : 'unavailable';
  return (
    <>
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
        isLoading={isPending}
        onPress={onCreate}
      />
    </>
  );
}
