import { readStoredValue, writeStoredValue } from './browserStorage';
import { isVoterToken } from './storedValueGuards';

const TOKEN_KEY = 'rankshape:voterToken';
const TOKEN_BYTE_COUNT = 32;

/** Keeps the token stable until the page unloads when storage is blocked. */
let cachedToken: string | undefined;

function generateToken(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Call on submission, not on load, so that a tab finds a token that another tab has created since. */
export function getVoterToken(): string {
  cachedToken = readStoredValue(TOKEN_KEY, isVoterToken) ?? cachedToken ?? generateToken();
  writeStoredValue(TOKEN_KEY, cachedToken);
  return cachedToken;
}
