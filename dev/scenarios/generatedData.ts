import type { EvaluationWithRubric } from '@rankshape/app/src/store/selectors';
import { MAX_RATING } from '@rankshape/core';
import { buildEvaluation, buildParticipant, buildRubric } from '../testing/factories';

const ADJECTIVES = [
  'Amber',
  'Brisk',
  'Coastal',
  'Distant',
  'Électrique',
  'Final',
  'Golden',
  'Hidden',
  'Iron',
  'Jade',
  'Quiet',
];
const NOUNS = [
  'Harbour',
  'Orchard',
  'Signal',
  'Meadow',
  'Engine',
  'Lantern',
  'Summit',
  'Café',
  'Voyage',
  'Garden',
  'Atlas',
  'River',
  'Echo',
];

/** Returns a Lehmer generator of repeatable numbers in [0, 1). */
export function createSeededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed * 7919;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Pads to the length of a UUID, so that stored sizes are realistic. */
function buildLongId(prefix: string, index: number): string {
  return `${prefix}${index + 1}-`.padEnd(36, '0');
}

interface GenerationOptions {
  participantCount: number;
  categoryCount: number;
  seed?: number;
}

/** Returns a fully rated evaluation with the id `generated-SEED`, whose scores cover every tier. */
export function generateEvaluation({
  participantCount,
  categoryCount,
  seed = 1,
}: GenerationOptions): EvaluationWithRubric {
  const getRandom = createSeededRandom(seed);
  const categories = Array.from({ length: categoryCount }, (_, index) => ({
    id: buildLongId('c', index),
    name: `Category ${index + 1}`,
    weight: (index % 5) + 1,
  }));
  const participants = Array.from({ length: participantCount }, (_, index) => {
    const minRating = 1 + 7 * getRandom();
    const generateRating = (): number =>
      Math.min(MAX_RATING, Math.round((minRating + 4 * getRandom()) * 2) / 2);
    return buildParticipant({
      id: buildLongId('p', index),
      name: `${ADJECTIVES[index % ADJECTIVES.length]} ${NOUNS[index % NOUNS.length]} ${index + 1}`,
      ratings: Object.fromEntries(categories.map(({ id }) => [id, generateRating()])),
    });
  });
  const rubric = buildRubric({ id: `generated-rubric-${seed}`, name: `Rubric ${seed}`, categories });
  return {
    rubric,
    evaluation: buildEvaluation({
      id: `generated-${seed}`,
      title: `Season ${seed}`,
      rubricId: rubric.id,
      participants,
    }),
  };
}

/** Returns `evaluationCount` evaluations of 25 participants and 6 categories. */
export function generateLibrary(evaluationCount: number): EvaluationWithRubric[] {
  return Array.from({ length: evaluationCount }, (_, index) =>
    generateEvaluation({ participantCount: 25, categoryCount: 6, seed: index + 1 }),
  );
}
