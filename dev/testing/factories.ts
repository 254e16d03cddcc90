import type { Category, Evaluation, Participant, Ratings, Rubric } from '@rankshape/core';

export const TIMESTAMP = '2027-01-01T12:00:00.000Z';

/** Returns categories with the ids `c1`, `c2`, … and the names "Category 1", "Category 2", …. */
export function buildCategories(weights: number[]): Category[] {
  return weights.map((weight, index) => ({ id: `c${index + 1}`, name: `Category ${index + 1}`, weight }));
}

/** Maps `values` to the category ids `c1`, `c2`, …, and omits nulls. */
export function buildRatings(values: (number | null)[]): Ratings {
  return Object.fromEntries(
    values.flatMap((value, index) => (value === null ? [] : [[`c${index + 1}`, value]])),
  );
}

/** The default categories are Taste (`c1`, weight 1), Value (`c2`, weight 3) and Service (`c3`, weight 2). */
export function buildRubric(overrides: Partial<Rubric> = {}): Rubric {
  return {
    id: 'r1',
    name: 'Cafés',
    starterKey: null,
    categories: [
      { id: 'c1', name: 'Taste', weight: 1 },
      { id: 'c2', name: 'Value', weight: 3 },
      { id: 'c3', name: 'Service', weight: 2 },
    ],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildParticipant(overrides: Partial<Participant> = {}): Participant {
  return { id: 'p1', name: 'Alpha', note: '', ratings: {}, ...overrides };
}

/** Returns participants with the ids `p1`, `p2`, … from a map of names to rating values. */
export function buildParticipants(valuesByName: Record<string, (number | null)[]>): Participant[] {
  return Object.entries(valuesByName).map(([name, values], index) =>
    buildParticipant({ id: `p${index + 1}`, name, ratings: buildRatings(values) }),
  );
}

export function buildEvaluation(overrides: Partial<Evaluation> = {}): Evaluation {
  return {
    id: 'e1',
    title: 'Lunch spots',
    note: '',
    rubricId: 'r1',
    participants: [],
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
