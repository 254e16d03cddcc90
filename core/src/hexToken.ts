/** The size of `shareSecret`, `shareId` and `voterToken`. */
export const TOKEN_BYTE_COUNT = 32;
export const HEX_TOKEN_PATTERN = /^[0-9a-f]{64}$/;

export function encodeHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
