import { PROPERTY_OPTIONS } from '@rankshape/dev/testing/arbitraries';
import fc from 'fast-check';
import { computeRadarLayout } from './radarLayout';
import { STARTERS } from './starters';

const smallPhone = { width: 320, maxHeight: 220, fontSize: 12 };
const namesArbitrary = fc.array(fc.stringMatching(/^[A-Za-z ]{1,30}$/), { minLength: 3, maxLength: 12 });

test.each(STARTERS)('labels the $name starter by name at a width of 390', ({ categories }) => {
  const names = categories.map(({ name }) => name);

  expect(computeRadarLayout(names, { width: 382, maxHeight: 236, fontSize: 12 }).isNumbered).toBe(false);
});

test('numbers 12 names of 30 characters at a width of 320', () => {
  const { labels } = computeRadarLayout(Array(12).fill('Thirty characters of category!'), smallPhone);

  expect(labels.map(({ lines }) => lines[0])).toEqual([
    '1',
    '2',
    '3',
    '4',
    '5',
    '6',
    '7',
    '8',
    '9',
    '10',
    '11',
    '12',
  ]);
});

test('keeps the diameter at 45% of the width or more', () => {
  fc.assert(
    fc.property(namesArbitrary, (names) => {
      expect(computeRadarLayout(names, smallPhone).radius * 2).toBeGreaterThanOrEqual(0.45 * 320);
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps every label inside the width', () => {
  fc.assert(
    fc.property(namesArbitrary, (names) => {
      const { labels } = computeRadarLayout(names, smallPhone);

      expect(labels.filter(({ left, width }) => left < -160 || left + width > 160)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});
