import fc from 'fast-check';
import { buildFileName } from './fileName';

test.each([
  ['Our next flat', 'Our-next-flat-my-ratings.csv'],
  ['../Mum’s "best": 50% off?', 'Mum-s-best-50-off-my-ratings.csv'],
  ['Café 東京 हिन्दी', 'Café-東京-हिन्दी-my-ratings.csv'],
  ['🌶️🍕', 'Rankshape-my-ratings.csv'],
])('names the file for %j %s', (title, expectedName) => {
  expect(buildFileName({ title, source: 'owner' }, 'csv')).toBe(expectedName);
});

test('stays within 255 bytes for a title of 80 four-byte letters', () => {
  const fileName = buildFileName(
    { title: '𠮷'.repeat(80), source: 'owner' },
    'png',
    'Tier list, card 100 of 100',
  );

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
});

test('percent-encodes to the characters that Android accepts, for any title', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary', maxLength: 80 })), (title) => {
      expect(encodeURI(buildFileName({ title, source: 'group' }, 'png'))).toMatch(
        /^[A-Za-z\d%][A-Za-z\d%-]*\.png$/,
      );
    }),
    { seed: 1 },
  );
});
