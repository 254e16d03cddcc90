import { encodeHex, TOKEN_BYTE_COUNT } from '@rankshape/core';
import { getRandomValues } from 'expo-crypto';
import { v4 as createUuid } from 'uuid';
import type { RandomService } from '../services';

function createRandomBytes(byteCount: number): Uint8Array {
  // expo-crypto's getRandomBytes can fall back to Math.random in a development build.
  return getRandomValues(new Uint8Array(byteCount));
}

export const deviceRandom: RandomService = {
  createId: () => createUuid({ random: createRandomBytes(16) }),
  createSecret: () => encodeHex(createRandomBytes(TOKEN_BYTE_COUNT)),
};
