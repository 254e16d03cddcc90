/** The values of `details.reason` in an error from the voting service. */
export const SERVICE_ERROR_REASONS = [
  'invalid-request',
  'invalid-secret',
  'share-not-found',
  'voting-closed',
  'vote-limit-reached',
] as const;

export type ServiceErrorReason = (typeof SERVICE_ERROR_REASONS)[number];
