import { MAX_RATING, MAX_WEIGHT, RATING_STEP, type SharedPayload, type VoteValues } from '@rankshape/core';
import { randomInt, randomUUID } from 'node:crypto';
import { buildRubric } from '../testing/factories';

/** The default payload has the categories of `buildRubric`, and the participants Alpha (`p1`) and Beta (`p2`). */
export function buildSharedPayload(overrides: Partial<SharedPayload> = {}): SharedPayload {
  return {
    title: 'Lunch spots',
    categories: buildRubric().categories,
    participants: [
      { id: 'p1', name: 'Alpha' },
      { id: 'p2', name: 'Beta' },
    ],
    ...overrides,
  };
}

/** Uses UUIDs as the app does, so that payloads and votes have their real size in bytes. */
export function buildSizedPayload(participantCount: number, categoryCount: number): SharedPayload {
  return buildSharedPayload({
    categories: Array.from({ length: categoryCount }, (_, index) => ({
      id: randomUUID(),
      name: `Category ${index + 1}`,
      weight: (index % MAX_WEIGHT) + 1,
    })),
    participants: Array.from({ length: participantCount }, (_, index) => ({
      id: randomUUID(),
      name: `Participant ${index + 1}`,
    })),
  });
}

/** Rates every participant in every category. */
export function buildRandomValues({ participants, categories }: SharedPayload): VoteValues {
  const generateRating = (): number => randomInt(MAX_RATING / RATING_STEP + 1) * RATING_STEP;
  return Object.fromEntries(
    participants.map((participant) => [
      participant.id,
      Object.fromEntries(categories.map((category) => [category.id, generateRating()])),
    ]),
  );
}
