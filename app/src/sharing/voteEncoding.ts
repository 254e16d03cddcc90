import { getRating, RATING_STEP, type Ratings, type SharedPayload, type VoteValues } from '@rankshape/core';
import type { Vote } from '../services/votingService';
import type { CachedVote, VoteCache } from '../storage/voteCache';

/** The ids that give each character of `encodedValues` its meaning. */
export type VoteLayout = Pick<VoteCache, 'participantIds' | 'categoryIds'>;

/** The character at index N stands for the rating N × `RATING_STEP`. */
const RATING_CHARACTERS = 'abcdefghijklmnopqrstu';
const SKIPPED_CHARACTER = '-';

/** A refresh keeps the objects of unchanged votes, so a new vote is the only one to decode. */
const decodedValuesByVote = new WeakMap<CachedVote, VoteValues>();

export function toVoteLayout({ participants, categories }: SharedPayload): VoteLayout {
  return { participantIds: participants.map(({ id }) => id), categoryIds: categories.map(({ id }) => id) };
}

function encodeRating(rating: number | null): string {
  return rating === null ? SKIPPED_CHARACTER : RATING_CHARACTERS.charAt(rating / RATING_STEP);
}

/** Drops the ratings whose participant or category is not in `layout`. */
export function encodeVote(layout: VoteLayout, { id, nickname, submittedAt, values }: Vote): CachedVote {
  const rows = layout.participantIds.map((participantId) => {
    const ratings = values[participantId] ?? {};
    return layout.categoryIds.map((categoryId) => encodeRating(getRating(ratings, categoryId))).join('');
  });
  return { id, nickname, submittedAt, encodedValues: rows.join('') };
}

function decodeValues({ participantIds, categoryIds }: VoteLayout, encodedValues: string): VoteValues {
  const values: VoteValues = {};
  let characterIndex = 0;
  for (const participantId of participantIds) {
    const ratings: Ratings = {};
    for (const categoryId of categoryIds) {
      const stepCount = RATING_CHARACTERS.indexOf(encodedValues[characterIndex++] ?? SKIPPED_CHARACTER);
      if (stepCount !== -1) ratings[categoryId] = stepCount * RATING_STEP;
    }
    values[participantId] = ratings;
  }
  return values;
}

/** `layout` must be the one that `vote` was encoded with. A skipped rating has no key in the result. */
export function decodeVote(layout: VoteLayout, vote: CachedVote): Vote {
  const { encodedValues, ...voterFields } = vote;
  const values = decodedValuesByVote.get(vote) ?? decodeValues(layout, encodedValues);
  decodedValuesByVote.set(vote, values);
  return { ...voterFields, values };
}
