import { PROPERTY_OPTIONS, weightArbitrary } from '@rankshape/dev/testing/arbitraries';
import {
  buildCategories,
  buildEvaluation,
  buildParticipant,
  buildParticipants,
} from '@rankshape/dev/testing/factories';
import fc from 'fast-check';
import { rankParticipants } from './ranking';
import {
  addWeightPercentages,
  appendCategory,
  countRatings,
  createUniqueRubricName,
  findDuplicateCategories,
  moveCategory,
  removeCategory,
  rerankParticipants,
} from './rubricEditing';

describe('addWeightPercentages', () => {
  const weightsArbitrary = fc.array(weightArbitrary, { minLength: 3, maxLength: 12 });
  const getPercentages = (weights) =>
    addWeightPercentages(buildCategories(weights)).map(({ percentage }) => percentage);
  const getSum = (values) => values.reduce((sum, value) => sum + value, 0);

  test('sums to 100', () => {
    fc.assert(
      fc.property(weightsArbitrary, (weights) => {
        expect(getSum(getPercentages(weights))).toBe(100);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('differs from the exact share by less than 1', () => {
    fc.assert(
      fc.property(weightsArbitrary, (weights) => {
        const errors = getPercentages(weights).map((value, index) =>
          Math.abs(value - (100 * weights[index]) / getSum(weights)),
        );

        expect(Math.max(...errors)).toBeLessThan(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('rounds up the share with the largest remainder', () => {
    expect(getPercentages([3, 2, 1])).toEqual([50, 33, 17]);
  });
});

describe('createUniqueRubricName', () => {
  test.each([
    ['keeps an unused name', 'Films', ['Books'], 'Films'],
    ['numbers a name that differs only in case', 'Films', ['FILMS'], 'Films (2)'],
    ['skips used numbers', 'Films', ['Films', 'Films (2)'], 'Films (3)'],
    ['replaces the number of a copy', 'Films (2)', ['Films (2)'], 'Films (3)'],
    ['keeps a year', 'Films (2026)', ['Films (2026)'], 'Films (2026) (2)'],
  ])('%s', (_, name, existingNames, expectedName) => {
    expect(createUniqueRubricName(name, existingNames)).toBe(expectedName);
  });

  test.each(['a', '🍷'])('truncates 60 × %s so that the result has 60 characters', (character) => {
    const name = character.repeat(60);

    expect(createUniqueRubricName(name, [name])).toBe(`${character.repeat(55)}… (2)`);
  });
});

test.each([
  [['Milk', 'Foam', ' milk '], ['c2']],
  [['Café', 'Cafe\u0301'], ['c1']],
  [['Café', 'Cafe'], []],
  [['', ' '], []],
])('findDuplicateCategories of %j reports %j', (names, expectedIds) => {
  const categories = names.map((name, index) => ({ id: `c${index}`, name, weight: 1 }));

  expect([...findDuplicateCategories(categories).keys()]).toEqual(expectedIds);
});

test.each([
  [0, 2, ['c2', 'c3', 'c1']],
  [2, 1, ['c1', 'c3', 'c2']],
  [0, -1, ['c1', 'c2', 'c3']],
  [2, 3, ['c1', 'c2', 'c3']],
])('moveCategory from index %i to %i gives %j', (fromIndex, toIndex, expectedIds) => {
  expect(moveCategory(buildCategories([1, 1, 1]), fromIndex, toIndex).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('appendCategory adds no 13th category', () => {
  expect(appendCategory(buildCategories(Array(12).fill(1)), { id: 'new', name: '', weight: 3 })).toHaveLength(
    12,
  );
});

test('removeCategory keeps the last 3 categories', () => {
  expect(removeCategory(buildCategories([1, 1, 1]), 'c1')).toHaveLength(3);
});

test('countRatings counts a rating of 0, and neither null nor another category', () => {
  const participants = [buildParticipant({ ratings: { c1: 0, c2: null, c3: 5 } })];

  expect(countRatings([buildEvaluation({ participants })], buildCategories([1, 1]))).toBe(1);
});

test('rerankParticipants reports how far each participant moved', () => {
  const participants = buildParticipants({ Alpha: [10, 2], Beta: [6, 3], Gamma: [2, 10] });
  const baselineEntries = rankParticipants(buildCategories([5, 1]), participants);

  const entries = rerankParticipants(buildCategories([2, 3]), baselineEntries);

  expect(entries.map(({ participant, rankChange }) => [participant.name, rankChange])).toEqual([
    ['Gamma', 2],
    ['Alpha', -1],
    ['Beta', -1],
  ]);
});
