import { buildSharedPayload } from '@rankshape/dev/emulators/ballotFactories';
import {
  buildVote,
  countUnanswered,
  getEffectiveRatings,
  hasUnsentChanges,
  setRating,
  setSkipped,
  skipUnanswered,
} from './draft';

const payload = buildSharedPayload();
const [taste, value] = payload.categories;

function buildDraft(ratings, skippedIds = []) {
  return { nickname: 'Night owl', answersByParticipantId: { p1: { ratings, skippedIds } } };
}

test('counts a rating of 0 and a skip as answered', () => {
  expect(countUnanswered(payload, buildDraft({ c1: 0 }, ['c2']))).toBe(4);
});

test('treats a participant id that names an Object.prototype property as unanswered', () => {
  const participants = [{ id: 'constructor', name: 'Alpha' }];

  expect(countUnanswered({ ...payload, participants }, buildDraft({}))).toBe(3);
});

test('rating a skipped category removes the skip', () => {
  const answers = setRating({ ratings: {}, skippedIds: ['c1'] }, taste, 7);

  expect(getEffectiveRatings([taste], answers)).toEqual({ c1: 7 });
});

test('undoing a skip restores the rating', () => {
  const skippedAnswers = setSkipped({ ratings: { c1: 7 }, skippedIds: [] }, [taste], true);

  expect(getEffectiveRatings([taste], setSkipped(skippedAnswers, [taste], false))).toEqual({ c1: 7 });
});

test('skipUnanswered leaves nothing unanswered', () => {
  expect(countUnanswered(payload, skipUnanswered(payload, buildDraft({ c1: 7 })))).toBe(0);
});

test('skipUnanswered keeps existing ratings', () => {
  const vote = buildVote(payload, skipUnanswered(payload, buildDraft({ c1: 7 })));

  expect(vote.values.p1).toEqual({ c1: 7, c2: null, c3: null });
});

test('buildVote sends null for a category that was rated and then skipped', () => {
  expect(buildVote(payload, buildDraft({ c1: 7 }, ['c1'])).values.p1.c1).toBeNull();
});

test('buildVote omits ids that the payload no longer has', () => {
  const updatedPayload = { ...payload, categories: [value], participants: [{ id: 'p2', name: 'Beta' }] };

  expect(buildVote(updatedPayload, buildDraft({ c1: 7 })).values).toEqual({ p2: { c2: null } });
});

test('hasUnsentChanges detects a changed rating', () => {
  const submittedVote = buildVote(payload, buildDraft({ c1: 7 }));

  expect(hasUnsentChanges(payload, buildDraft({ c1: 8 }), submittedVote)).toBe(true);
});

test('hasUnsentChanges ignores an unrated participant that was added after the vote', () => {
  const draft = buildDraft({ c1: 7 });
  const submittedVote = buildVote({ ...payload, participants: payload.participants.slice(0, 1) }, draft);

  expect(hasUnsentChanges(payload, draft, submittedVote)).toBe(false);
});
