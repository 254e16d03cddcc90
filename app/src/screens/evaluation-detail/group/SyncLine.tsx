import type { ReactElement } from 'react';
import { AppText } from '../../../components/AppText';
import type { SharingOutcome } from '../../../sharing/sendRequest';
import { getVotingState, type VotingState } from '../../../sharing/shareSelectors';
import { describeSyncTime } from '../../../sharing/sharingDescriptions';
import type { ActiveShare } from '../../../storage/shareRecord';
import type { VoteCache } from '../../../storage/voteCache';
import { joinDetails } from '../../../translations/descriptions';
import { getText } from '../../../translations/getText';

interface SyncLineProps {
  share: ActiveShare | undefined;
  cache: VoteCache | undefined;
  lastOutcome: SharingOutcome | null;
}

function getSyncState({
  share,
  lastOutcome,
}: SyncLineProps): VotingState | 'unlinked' | 'offline' | 'failed' {
  if (!share) return 'unlinked';
  if (share.isGone || lastOutcome === null || lastOutcome === 'ok') return getVotingState(share);
  return lastOutcome === 'offline' ? 'offline' : 'failed';
}

export function SyncLine(props: SyncLineProps): ReactElement {
  const { share, cache, lastOutcome } = props;
  const state = getSyncState(props);
  const syncTime =
    share && lastOutcome === 'ok'
      ? getText('group.syncedNow')
      : describeSyncTime(share?.lastSyncedAt ?? cache?.syncedAt);
  return (
    <AppText
      variant="caption"
      color={state === 'offline' || state === 'failed' ? 'warningText' : 'textSecondary'}
    >
      {joinDetails(getText(`group.states.${state}`), syncTime)}
    </AppText>
  );
}
