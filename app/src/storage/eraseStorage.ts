import type { KeyValueStorage } from '../services/services';
import { getRecordIds, getRecordKey, writeChange, type Collection } from './records';
import type { ShareRecord } from './shareRecord';

const SECRET_PATTERN = /"shareSecret":"([0-9a-f]{64})"/;

/** A record precedes the one that it refers to, so a crash after any removal leaves valid data. */
const REMOVAL_ORDER: Collection[] = ['voteCaches', 'evaluations', 'rubrics'];

/** Extracts the secret from each stored share that is not in `knownShares`, even if the record does not parse. */
export async function recoverShares(
  storage: KeyValueStorage,
  knownShares: ShareRecord[],
): Promise<ShareRecord[]> {
  const knownIds = new Set(knownShares.map((share) => share.id));
  const shares: ShareRecord[] = [];
  for (const id of getRecordIds(await storage.getAllKeys(), 'shares')) {
    if (knownIds.has(id)) continue;
    const json = await storage.getItem(getRecordKey('shares', id)).catch(() => null);
    const shareSecret = json?.match(SECRET_PATTERN)?.[1];
    if (shareSecret) shares.push({ id, shareSecret, status: 'detached' });
  }
  return shares;
}

function getRemovalIndex(key: string): number {
  return REMOVAL_ORDER.findIndex((collection) => key.startsWith(getRecordKey(collection, '')));
}

async function writeShares(storage: KeyValueStorage, shares: ShareRecord[]): Promise<void> {
  for (const record of shares) await writeChange(storage, { collection: 'shares', record });
}

/** Writes `keptShares` and removes every other key, including those that this release does not know. */
export async function eraseStorage(storage: KeyValueStorage, keptShares: ShareRecord[]): Promise<void> {
  const areSharesStored = await writeShares(storage, keptShares).then(
    () => true,
    () => false,
  );

  const keptKeys = new Set(keptShares.map(({ id }) => getRecordKey('shares', id)));
  const removedKeys = (await storage.getAllKeys())
    .filter((key) => !keptKeys.has(key))
    .sort((first, second) => getRemovalIndex(first) - getRemovalIndex(second));
  for (const key of removedKeys) await storage.removeItem(key);

  // On a full disk, the removals free the space that these writes need.
  if (!areSharesStored) await writeShares(storage, keptShares);
}
