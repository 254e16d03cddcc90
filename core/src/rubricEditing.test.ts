import { buildCategories, buildEvaluation, buildParticipant } from '@rankshape/dev/testing/factories';
import {
  appendCategory,
  countRatings,
  createUniqueRubricName,
  findDuplicateCategories,
  moveCategory,
  removeCategory,
} from './rubricEditing';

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
