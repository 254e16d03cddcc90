import { isDraft, isSubmissionRecord, isVoterToken } from './storedValueGuards';

const buildDraft = (answers) => ({ nickname: 'Night owl', answersByParticipantId: { p1: answers } });

test('accepts a draft with ratings and skips', () => {
  expect(isDraft(buildDraft({ ratings: { c1: 0, c2: 9.5 }, skippedIds: ['c3'] }))).toBe(true);
});

test.each([-0.5, 10.5, 7.25, '7'])('rejects a draft with the rating %p', (rating) => {
  expect(isDraft(buildDraft({ ratings: { c1: rating }, skippedIds: [] }))).toBe(false);
});

test.each([null, 'draft', {}, buildDraft(null), buildDraft({ ratings: {} })])(
  'rejects %j as a draft',
  (value) => {
    expect(isDraft(value)).toBe(false);
  },
);

test('rejects a submission record whose vote has no values', () => {
  expect(isSubmissionRecord({ confirmedVote: { nickname: 'Night owl' }, unconfirmedNickname: null })).toBe(
    false,
  );
});

test('rejects a truncated token', () => {
  expect(isVoterToken('a'.repeat(63))).toBe(false);
});
