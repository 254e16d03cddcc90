import {
  MAX_CATEGORY_COUNT,
  MAX_SHARED_PARTICIPANT_COUNT,
  MAX_VOTE_COUNT,
  TEXT_LIMITS,
  type SharedPayload,
  type TextLimit,
} from '@rankshape/core';
import { buildSharedPayload, buildSizedPayload } from '@rankshape/dev/emulators/ballotFactories';
import { callFunction, submitVotes, type TestShare } from '@rankshape/dev/emulators/client';

function padToLimit(text: string, limit: TextLimit): string {
  return `${text.padEnd(limit.max - 1, ' Workmanship and Maintenance')}s`;
}

/** Has the most participants and categories, and every text at its maximum length. */
export function buildLargestPayload(): SharedPayload {
  const { title, categories, participants } = buildSizedPayload(
    MAX_SHARED_PARTICIPANT_COUNT,
    MAX_CATEGORY_COUNT,
  );
  return {
    title: padToLimit(title, TEXT_LIMITS.evaluationTitle),
    categories: categories.map((category) => ({
      ...category,
      name: padToLimit(category.name, TEXT_LIMITS.categoryName),
    })),
    participants: participants.map(({ id, name }) => ({
      id,
      name: padToLimit(name, TEXT_LIMITS.participantName),
    })),
  };
}

export async function updateShare(share: TestShare, overrides: Partial<SharedPayload>): Promise<void> {
  await callFunction('updateShare', { ...share, sharedPayload: buildSharedPayload(overrides) });
}

export async function reachVoteLimit({ linkId }: TestShare, existingVoteCount = 0): Promise<void> {
  await submitVotes(linkId, MAX_VOTE_COUNT - existingVoteCount);
}
