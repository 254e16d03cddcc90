import { deriveLinkId, deriveOwnerHash, deriveShareId, deriveVoteId } from './identifiers';

// A changed derivation would orphan every stored share. The expected values come from sha256sum.
const TOKEN = 'a'.repeat(64);

test('derives ownerHash from the secret', () => {
  expect(deriveOwnerHash(TOKEN)).toBe('ffe054fe7ae0cb6dc65c3af9b61d5209f439851db43d0ba5997337df154668eb');
});

test('derives shareId from "share:" and the secret', () => {
  expect(deriveShareId(TOKEN)).toBe('4f905a49bd41c50216bc3a95e1c8a18e5b5459a175066b5f49d25d1879e0c500');
});

test('derives linkId from "link:" and the shareId', () => {
  expect(deriveLinkId(TOKEN)).toBe('yqznZH-Scostgi94YALfcg');
});

test('derives a vote id from "vote:", the shareId and the voterToken', () => {
  expect(deriveVoteId(TOKEN, 'b'.repeat(64))).toBe(
    'e56b4ca4ee88a472101cbd558e04110f9dcd2dbf34f46bc2240aacc84d08ae5c',
  );
});
