export function getCurrentTimestamp(): string {
  return new Date().toISOString();
}

/** Returns the timestamps of a record that is created now. */
export function createTimestamps(): { createdAt: string; updatedAt: string } {
  const timestamp = getCurrentTimestamp();
  return { createdAt: timestamp, updatedAt: timestamp };
}

/** Orders the most recently updated record first. */
export function compareByRecency(first: { updatedAt: string }, second: { updatedAt: string }): number {
  if (first.updatedAt === second.updatedAt) return 0;
  return first.updatedAt > second.updatedAt ? -1 : 1;
}
