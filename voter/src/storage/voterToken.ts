import { encodeHex, TOKEN_BYTE_COUNT } from '@rankshape/core';
import { readStoredValue, writeStoredValue } from './browserStorage';
import { isVoterToken } from './storedValueGuards';

const TOKEN_KEY = 'rankshape:voterToken';

/** Keeps the token stable until the page unloads when storage is blocked. */
let cachedToken: string | undefined;

function generateToken(): string {
  return encodeHex(crypto.getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT)));
}

/** Call on submission, not on load, so that a tab finds a token that another tab has created since. */
export function getVoterToken(): string {
  cachedToken = readStoredValue(TOKEN_KEY, isVoterToken) ?? cachedToken ?? generateToken();
  writeStoredValue(TOKEN_KEY, cachedToken);
  return cachedToken;
}
