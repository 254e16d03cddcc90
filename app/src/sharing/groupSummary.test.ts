import { buildParticipant, buildParticipants, buildRubric } from '@rankshape/dev/testing/factories';
import { buildVote, buildVoteCache, DEFAULT_VOTES } from '@rankshape/dev/testing/sharingFactories';
import { computeGroupSummary } from './groupSummary';

const { categories } = buildRubric();
const participants = buildParticipants({ Alpha: [1, 1, 1], Beta: [10, 10, 10] });
const cache = buildVoteCache();

test('ranks by the votes, without the ratings of the owner', () => {
  expect(computeGroupSummary(categories, participants, cache).results).toMatchObject([
    { participant: { name: 'Alpha' }, score: 80, voterCount: 2 },
    { participant: { name: 'Beta' }, score: 50, voterCount: 2 },
  ]);
});

test('ignores the votes for a removed participant', () => {
  const { results } = computeGroupSummary(categories, participants.slice(1), cache);

  expect(results).toMatchObject([{ participant: { name: 'Beta' }, rank: 1, score: 50 }]);
});

test('ignores the votes for a removed category', () => {
  const votes = [buildVote('Night owl', [[0, 7, 7]])];

  const { results } = computeGroupSummary(categories.slice(1), participants, buildVoteCache({}, { votes }));

  expect(results[0].score).toBe(70);
});

test('lists a new participant last, without a score', () => {
  const newParticipant = buildParticipant({ id: 'p3', name: 'Aardvark' });

  const { results } = computeGroupSummary(categories, [newParticipant, ...participants], cache);

  expect(results[2]).toMatchObject({ participant: newParticipant, score: null, voterCount: 0 });
});

test('gives a new category no mean and no effect on the score', () => {
  const newCategory = { id: 'c4', name: 'View', weight: 5 };

  const { results } = computeGroupSummary([newCategory, ...categories], participants, cache);

  expect(results[0]).toMatchObject({ score: 80, categoryMeans: { c4: null } });
});

test('counts an all-skip ballot as a vote that changes no result', () => {
  const votes = [
    ...DEFAULT_VOTES,
    buildVote('Bystander', [], { values: { p1: { c1: null, c2: null, c3: null } } }),
  ];

  expect(computeGroupSummary(categories, participants, buildVoteCache({}, { votes }))).toEqual({
    results: computeGroupSummary(categories, participants, cache).results,
    voteCount: 3,
  });
});

test('leaves out an excluded vote', () => {
  const summary = computeGroupSummary(
    categories,
    participants,
    buildVoteCache({ excludedVoteIds: ['vote-Early bird'] }),
  );

  expect(summary).toMatchObject({ voteCount: 1, results: [{ score: 85 }, { score: 50 }] });
});
