export function createFakeVotingService(): null {
  return null;
}
