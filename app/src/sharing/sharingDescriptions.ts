import { MAX_SHARED_PARTICIPANT_COUNT } from '@rankshape/core';
import type { VoteCache } from '../storage/voteCache';
import { getText } from '../translations/getText';
import { getCountedVotes } from './groupSummary';
import type { SharingFailure } from './sendRequest';

const timeFormat = new Intl.DateTimeFormat(undefined, {
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

/** Formats an ISO 8601 timestamp in the phone's locale, such as "Jan 9, 2:30 PM". */
export function formatTimestamp(timestamp: string): string {
  return timeFormat.format(new Date(timestamp));
}

export function describeSyncTime(syncedAt: string | undefined): string {
  return syncedAt
    ? getText('group.lastSynced', { time: formatTimestamp(syncedAt) })
    : getText('group.neverSynced');
}

export function describeFailure(failure: SharingFailure): string {
  return getText(`sharing.failures.${failure}`, { maxParticipantCount: MAX_SHARED_PARTICIPANT_COUNT });
}

/** Returns "4 votes", or "3 of 4 votes" when the owner left one out. */
export function describeVoteCount(cache: VoteCache | undefined): string {
  const count = cache?.votes.length ?? 0;
  const countedVoteCount = cache ? getCountedVotes(cache).length : 0;
  return getText(countedVoteCount === count ? 'sharing.voteCount' : 'group.countedVotes', {
    count,
    countedVoteCount,
  });
}
