import {
  getRating,
  normalizeText,
  type Category,
  type NamedParticipant,
  type Ratings,
  type SharedPayload,
  type VoteValues,
} from '@rankshape/core';

/** One participant's sliders. A skipped category keeps its rating, so that undoing the skip restores it. */
export interface Answers {
  ratings: Ratings;
  skippedIds: string[];
}

/** Keyed by id throughout, so it stays valid when the owner updates the shared payload. */
export interface Draft {
  nickname: string;
  answersByParticipantId: Record<string, Answers>;
}

export interface Vote {
  nickname: string;
  values: VoteValues;
}

export interface SubmissionRecord {
  /** The last vote that the service accepted from this browser. */
  confirmedVote: Vote | null;
  /** The nickname of a later request without a definite response. The service may have stored that vote. */
  unconfirmedNickname: string | null;
}

export const EMPTY_DRAFT: Draft = { nickname: '', answersByParticipantId: {} };

export function getAnswers(draft: Draft, participantId: string): Answers {
  return { ratings: {}, skippedIds: [], ...draft.answersByParticipantId[participantId] };
}

export function setAnswers(draft: Draft, participantId: string, answers: Answers): Draft {
  return { ...draft, answersByParticipantId: { ...draft.answersByParticipantId, [participantId]: answers } };
}

export function isSkipped(answers: Answers, category: Category): boolean {
  return answers.skippedIds.includes(category.id);
}

export function setSkipped(answers: Answers, categories: Category[], shouldSkip: boolean): Answers {
  const categoryIds = categories.map((category) => category.id);
  const otherIds = answers.skippedIds.filter((id) => !categoryIds.includes(id));
  return { ...answers, skippedIds: shouldSkip ? [...otherIds, ...categoryIds] : otherIds };
}

export function setRating(answers: Answers, category: Category, rating: number): Answers {
  return {
    ...setSkipped(answers, [category], false),
    ratings: { ...answers.ratings, [category.id]: rating },
  };
}

/** Returns a value for each of `categories`: null when it is skipped or unanswered. */
export function getEffectiveRatings(categories: Category[], answers: Answers): Ratings {
  return Object.fromEntries(
    categories.map((category) => [
      category.id,
      isSkipped(answers, category) ? null : getRating(answers.ratings, category.id),
    ]),
  );
}

/** Returns the categories that are neither rated nor skipped. */
export function getUnansweredCategories(categories: Category[], answers: Answers): Category[] {
  return categories.filter(
    (category) => !isSkipped(answers, category) && getRating(answers.ratings, category.id) === null,
  );
}

export function countUnanswered({ categories, participants }: SharedPayload, draft: Draft): number {
  return participants.flatMap(({ id }) => getUnansweredCategories(categories, getAnswers(draft, id))).length;
}

export function findIncompleteParticipant(
  { categories, participants }: SharedPayload,
  draft: Draft,
): NamedParticipant | undefined {
  return participants.find(({ id }) => getUnansweredCategories(categories, getAnswers(draft, id)).length > 0);
}

export function skipUnanswered({ categories, participants }: SharedPayload, draft: Draft): Draft {
  return participants.reduce((nextDraft, { id }) => {
    const answers = getAnswers(draft, id);
    return setAnswers(nextDraft, id, setSkipped(answers, getUnansweredCategories(categories, answers), true));
  }, draft);
}

/** Returns the vote to submit. It omits the ids in `draft` that the payload no longer has. */
export function buildVote({ categories, participants }: SharedPayload, draft: Draft): Vote {
  return {
    nickname: normalizeText(draft.nickname),
    values: Object.fromEntries(
      participants.map(({ id }) => [id, getEffectiveRatings(categories, getAnswers(draft, id))]),
    ),
  };
}

/** Returns whether submitting `draft` would change the nickname or a rating of `submittedVote`. */
export function hasUnsentChanges(payload: SharedPayload, draft: Draft, submittedVote: Vote): boolean {
  const { nickname, values } = buildVote(payload, draft);
  const hasChangedRating = payload.participants.some((participant) =>
    payload.categories.some(
      ({ id }) =>
        getRating(values[participant.id] ?? {}, id) !==
        getRating(submittedVote.values[participant.id] ?? {}, id),
    ),
  );
  return hasChangedRating || nickname !== submittedVote.nickname;
}
