import { buildCategories, buildParticipants, buildRatings } from '@rankshape/dev/testing/factories';
import { computeGroupResults, findMostDividedCategory } from './groupResults';

/** Takes one array of rating values per participant, in the order `p1`, `p2`, …. */
function buildVote(...valuesByParticipant) {
  return {
    values: Object.fromEntries(
      valuesByParticipant.map((values, index) => [`p${index + 1}`, buildRatings(values)]),
    ),
  };
}

function computeSingleResult(weights, votes) {
  return computeGroupResults(buildCategories(weights), buildParticipants({ Alpha: [] }), votes)[0];
}

test.each([
  { values: [6, 6, 6, 6, 6, 6, 6, 6, 6, 6.5], expectedMean: 6.1 },
  { values: [9, 9, 9, 9, 9, 9, 9, 9, 9, 8.5], expectedMean: 9.0 },
  { values: [7, null, 7.5], expectedMean: 7.3 },
  { values: [0, null], expectedMean: 0.0 },
  { values: [null, null], expectedMean: null },
])('averages $values as $expectedMean', ({ values, expectedMean }) => {
  const votes = values.map((value) => buildVote([value]));

  expect(computeSingleResult([1], votes).categoryMeans).toEqual({ c1: expectedMean });
});

test('computes the score from the rounded means', () => {
  expect(computeSingleResult([1], [buildVote([7]), buildVote([7.5])]).score).toBe(73);
});

test('excludes the ratings of the owner', () => {
  const [result] = computeGroupResults(buildCategories([1]), buildParticipants({ Alpha: [10] }), [
    buildVote([2]),
  ]);

  expect(result.score).toBe(20);
});

test('ignores votes for a removed participant', () => {
  expect(computeSingleResult([1], [buildVote([], [10])])).toMatchObject({ score: null, voterCount: 0 });
});

test('ignores votes for a removed category', () => {
  expect(computeSingleResult([1], [buildVote([4, 10]), buildVote([null, 10])])).toMatchObject({
    score: 40,
    voterCount: 1,
  });
});

test('leaves a category without votes out of the score', () => {
  expect(computeSingleResult([1, 5], [buildVote([8])])).toMatchObject({ score: 80, ratedCategoryCount: 1 });
});

test('does not count a voter who skipped every category', () => {
  const skippedVote = { values: { p1: { c1: null } } };

  expect(computeSingleResult([1], [skippedVote, buildVote([0])]).voterCount).toBe(1);
});

test('orders equal scores by unrounded means before names', () => {
  const votes = [buildVote([7], [7]), buildVote([7.5], [7.5]), buildVote([], [7.5])];

  const results = computeGroupResults(
    buildCategories([1]),
    buildParticipants({ Alpha: [], Zulu: [] }),
    votes,
  );

  expect(results.map(({ participant, score }) => [participant.name, score])).toEqual([
    ['Zulu', 73],
    ['Alpha', 73],
  ]);
});

test('names the category with the widest range as most divided', () => {
  const { categoryStatistics } = computeSingleResult([1, 1], [buildVote([5, 2]), buildVote([6, 9])]);

  expect(findMostDividedCategory(categoryStatistics)).toMatchObject({
    category: { id: 'c2' },
    min: 2,
    max: 9,
  });
});

test('breaks a tie in range by variance', () => {
  const votes = [buildVote([0, 0]), buildVote([10, 10]), buildVote([5, 10])];

  expect(findMostDividedCategory(computeSingleResult([1, 1], votes).categoryStatistics).category.id).toBe(
    'c2',
  );
});

test('names no divided category when all voters agree', () => {
  const { categoryStatistics } = computeSingleResult([1], [buildVote([5]), buildVote([5])]);

  expect(findMostDividedCategory(categoryStatistics)).toBeUndefined();
});
