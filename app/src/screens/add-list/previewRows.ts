import {
  getNameKey,
  getTextError,
  parseParticipantList,
  TEXT_LIMITS,
  type Participant,
} from '@rankshape/core';

export interface PreviewRow {
  /** The name and its occurrence number, so that a removed row stays removed while other lines are edited. */
  key: string;
  name: string;
  /** `too-long` blocks the list. Duplicates are allowed. */
  warning: 'too-long' | 'existing' | 'repeated' | null;
}

export function buildPreviewRows(
  text: string,
  participants: Participant[],
  removedKeys: Set<string>,
): PreviewRow[] {
  const existingNameKeys = new Set(participants.map(({ name }) => getNameKey(name)));
  const listedNameKeys = new Set<string>();
  const occurrenceCounts = new Map<string, number>();
  const rows: PreviewRow[] = [];

  function findWarning(name: string): PreviewRow['warning'] {
    if (getTextError(name, TEXT_LIMITS.participantName)) return 'too-long';
    if (existingNameKeys.has(getNameKey(name))) return 'existing';
    return listedNameKeys.has(getNameKey(name)) ? 'repeated' : null;
  }

  for (const name of parseParticipantList(text)) {
    const occurrence = (occurrenceCounts.get(name) ?? 0) + 1;
    occurrenceCounts.set(name, occurrence);
    const key = `${occurrence}:${name}`;
    if (removedKeys.has(key)) continue;
    rows.push({ key, name, warning: findWarning(name) });
    listedNameKeys.add(getNameKey(name));
  }
  return rows;
}
