import type { Vote } from '@rankshape/app/src/services/votingService';
import { toSharedPayload } from '@rankshape/app/src/sharing/sharedPayload';
import { encodeVote, toVoteLayout } from '@rankshape/app/src/sharing/voteEncoding';
import type { ActiveShare } from '@rankshape/app/src/storage/shareRecord';
import type { VoteCache } from '@rankshape/app/src/storage/voteCache';
import type { EvaluationWithRubric } from '@rankshape/app/src/store/selectors';
import { deriveFakeIds } from '../fakes/fakeVotingService';
import { buildEvaluation, buildParticipants, buildRatings, buildRubric, TIMESTAMP } from './factories';

/** Returns a valid secret that differs for each `id` of up to 32 characters. */
function buildShareSecret(id: string): string {
  const hexDigits = Array.from(id, (character) => character.charCodeAt(0).toString(16)).join('');
  return hexDigits.padEnd(64, '0').slice(0, 64);
}

/** The default is an open share of evaluation `e1`, with `buildRubric` and the participants Alpha and Beta. */
export function buildActiveShare(overrides: Partial<ActiveShare> = {}): ActiveShare {
  const { id = 's1', shareSecret = buildShareSecret(id) } = overrides;
  const evaluation = buildEvaluation({ participants: buildParticipants({ Alpha: [], Beta: [] }) });
  return {
    id,
    shareSecret,
    status: 'active',
    evaluationId: evaluation.id,
    ...deriveFakeIds(shareSecret),
    open: true,
    isGone: false,
    sharedPayload: toSharedPayload({ evaluation, rubric: buildRubric() }),
    lastSyncedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Returns an up-to-date share of `sample`. */
export function buildShareOf(
  sample: EvaluationWithRubric,
  overrides: Partial<ActiveShare> = {},
): ActiveShare {
  const evaluationId = sample.evaluation.id;
  return buildActiveShare({
    id: `${evaluationId}-share`,
    evaluationId,
    sharedPayload: toSharedPayload(sample),
    ...overrides,
  });
}

/** `valueRows` has one row for each of `p1`, `p2`, …, and one column for each of `c1`, `c2`, …. */
export function buildVote(
  nickname: string,
  valueRows: (number | null)[][],
  overrides: Partial<Vote> = {},
): Vote {
  const values = Object.fromEntries(valueRows.map((row, index) => [`p${index + 1}`, buildRatings(row)]));
  return { id: `vote-${nickname}`, nickname, submittedAt: TIMESTAMP, values, ...overrides };
}

/** The group scores of these votes are 80.0 for Alpha and 50.0 for Beta. */
export const DEFAULT_VOTES = [
  buildVote('Night owl', [
    [10, 8, 8.5],
    [5, 5, 5],
  ]),
  buildVote('Early bird', [
    [6, 8, 7.5],
    [5, 5, 5],
  ]),
];

/** Returns the cache that a refresh of `share` stores after downloading `votes`, with `overrides` applied. */
export function buildVoteCache(
  overrides: Partial<VoteCache> = {},
  { share = buildActiveShare(), votes = DEFAULT_VOTES }: { share?: ActiveShare; votes?: Vote[] } = {},
): VoteCache {
  const layout = toVoteLayout(share.sharedPayload);
  return {
    id: share.evaluationId,
    shareId: share.shareId,
    voteRevision: votes.length,
    syncedAt: TIMESTAMP,
    ...layout,
    votes: votes.map((vote) => encodeVote(layout, vote)),
    excludedVoteIds: [],
    ...overrides,
  };
}
