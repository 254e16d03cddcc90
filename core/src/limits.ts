/** Inclusive bounds on the length of normalized text, in Unicode code points. */
export interface TextLimit {
  min: number;
  max: number;
}

export const TEXT_LIMITS = {
  rubricName: { min: 1, max: 60 },
  categoryName: { min: 1, max: 30 },
  evaluationTitle: { min: 1, max: 80 },
  evaluationNote: { min: 0, max: 500 },
  participantName: { min: 1, max: 60 },
  participantNote: { min: 0, max: 300 },
  nickname: { min: 1, max: 30 },
} as const satisfies Record<string, TextLimit>;

export const MIN_CATEGORY_COUNT = 3;
export const MAX_CATEGORY_COUNT = 12;
export const MIN_WEIGHT = 1;
export const MAX_WEIGHT = 5;
export const MAX_RATING = 10;
export const RATING_STEP = 0.5;
export const MAX_SCORE = 100;

export const MAX_PARTICIPANT_COUNT = 1000;
export const MAX_SHARED_PARTICIPANT_COUNT = 100;
export const MAX_VOTE_COUNT = 200;
export const MAX_SECRETS_PER_REQUEST = 100;
export const MAX_BACKUP_BYTES = 50_000_000;
export const REQUEST_TIMEOUT_MS = 10_000;
