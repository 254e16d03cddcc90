import { PROPERTY_OPTIONS, ratingArbitrary, weightArbitrary } from '@rankshape/dev/testing/arbitraries';
import { buildCategories, buildRatings } from '@rankshape/dev/testing/factories';
import fc from 'fast-check';
import { scoreParticipant } from './ranking';
import { computeOverallScore, findBestCategory, formatScore, getTier } from './scoring';

const ratedCategoriesArbitrary = fc.array(fc.record({ value: ratingArbitrary, weight: weightArbitrary }), {
  minLength: 1,
  maxLength: 12,
});

function computeScore(ratedCategories) {
  return computeOverallScore(
    buildCategories(ratedCategories.map(({ weight }) => weight)),
    buildRatings(ratedCategories.map(({ value }) => value)),
  );
}

test.each([
  { values: [10, 6], weights: [1, 3], expectedScore: 70.0, expectedTier: 'B' },
  { values: [6, 9.5, 4], weights: [2, 1, 1], expectedScore: 63.8, expectedTier: 'C' },
  { values: [4, 9, 3.5], weights: [2, 1, 1], expectedScore: 51.3, expectedTier: 'C' },
  { values: [0, 0, 0], weights: [1, 2, 3], expectedScore: 0.0, expectedTier: 'D' },
  { values: [null, null, null], weights: [1, 2, 3], expectedScore: null, expectedTier: null },
  { values: [10, null, 0], weights: [1, 5, 1], expectedScore: 50.0, expectedTier: 'C' },
  { values: [9.7, 8.1, 9.2], weights: [1, 1, 1], expectedScore: 90.0, expectedTier: 'S' },
  { values: [8.5, 9.6, 9.1, 9, 8.8], weights: [4, 4, 3, 5, 4], expectedScore: 90.0, expectedTier: 'S' },
  { values: [6.1, 6.3, 6.7, 6.4, 7.1], weights: [3, 5, 4, 5, 3], expectedScore: 65.0, expectedTier: 'B' },
])(
  'scores $values with weights $weights as $expectedScore',
  ({ values, weights, expectedScore, expectedTier }) => {
    const entry = scoreParticipant(
      buildCategories(weights),
      { id: 'p1', name: 'Alpha' },
      buildRatings(values),
    );

    expect(entry).toMatchObject({ score: expectedScore, tier: expectedTier });
  },
);

test.each([
  [100, 'S'],
  [90, 'S'],
  [89.9, 'A'],
  [80, 'A'],
  [79.9, 'B'],
  [65, 'B'],
  [64.9, 'C'],
  [50, 'C'],
  [49.9, 'D'],
  [0, 'D'],
])('puts score %d in tier %s', (score, expectedTier) => {
  expect(getTier(score)).toBe(expectedTier);
});

test('ignores the rating of a category that is not in the rubric', () => {
  expect(computeOverallScore(buildCategories([1]), { c1: 4, removed: 10 })).toBe(40);
});

test('keeps the score between the lowest and the highest rating', () => {
  fc.assert(
    fc.property(ratedCategoriesArbitrary, (ratedCategories) => {
      const values = ratedCategories.map(({ value }) => value);

      expect(computeScore(ratedCategories)).toBeGreaterThanOrEqual(Math.min(...values) * 10);
      expect(computeScore(ratedCategories)).toBeLessThanOrEqual(Math.max(...values) * 10);
    }),
    PROPERTY_OPTIONS,
  );
});

test('never lowers the score when a rating increases', () => {
  fc.assert(
    fc.property(ratedCategoriesArbitrary, ([first, ...rest]) => {
      const increased = { ...first, value: Math.min(10, first.value + 0.5) };

      expect(computeScore([increased, ...rest])).toBeGreaterThanOrEqual(computeScore([first, ...rest]));
    }),
    PROPERTY_OPTIONS,
  );
});

test('picks the higher weight as the best category among equal ratings', () => {
  expect(findBestCategory(buildCategories([1, 4, 5]), buildRatings([9, 9, 8])).id).toBe('c2');
});

test.each([
  [70, '70.0'],
  [0, '0.0'],
  [null, '—'],
])('formats %p as %s', (score, expectedText) => {
  expect(formatScore(score)).toBe(expectedText);
});
