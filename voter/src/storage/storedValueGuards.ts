// These guards replace schemas because zod/mini, at 7 KB gzip, would put the page over its 25 KB budget.
import { HEX_TOKEN_PATTERN, isValidRating } from '@rankshape/core';
import type { Draft, SubmissionRecord } from '../ballot/draft';

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function isString(value: unknown): value is string {
  return typeof value === 'string';
}

function isRecordOf(value: unknown, isItem: (item: unknown) => boolean): boolean {
  return isObject(value) && Object.values(value).every(isItem);
}

function isRating(value: unknown): boolean {
  if (typeof value !== 'number') return value === null;
  return isValidRating(value);
}

function isRatings(value: unknown): boolean {
  return isRecordOf(value, isRating);
}

function isAnswers(value: unknown): boolean {
  return (
    isObject(value) &&
    isRatings(value.ratings) &&
    Array.isArray(value.skippedIds) &&
    value.skippedIds.every(isString)
  );
}

function isVote(value: unknown): boolean {
  return isObject(value) && isString(value.nickname) && isRecordOf(value.values, isRatings);
}

export function isDraft(value: unknown): value is Draft {
  return isObject(value) && isString(value.nickname) && isRecordOf(value.answersByParticipantId, isAnswers);
}

export function isSubmissionRecord(value: unknown): value is SubmissionRecord {
  return (
    isObject(value) &&
    (value.confirmedVote === null || isVote(value.confirmedVote)) &&
    (value.unconfirmedNickname === null || isString(value.unconfirmedNickname))
  );
}

export function isVoterToken(value: unknown): value is string {
  return isString(value) && HEX_TOKEN_PATTERN.test(value);
}
