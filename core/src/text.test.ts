import { getNameKey, getTextError, normalizeText } from './text';

const limit = { min: 1, max: 3 };

test.each(['', '   ', '\u00A0', '\u200B\u200E'])('reports %j as blank', (text) => {
  expect(getTextError(text, limit)).toBe('blank');
});

test('accepts empty text when the minimum is 0', () => {
  expect(getTextError('', { min: 0, max: 3 })).toBeNull();
});

test('reports text one character over the maximum', () => {
  expect(getTextError('abcd', limit)).toBe('too-long');
});

test.each(['  abc  ', '🍕🍜🥑', 'e\u0301e\u0301e\u0301'])('counts %j as three characters', (text) => {
  expect(getTextError(text, limit)).toBeNull();
});

test.each(['👨‍👩‍👧 family', '寿司さいとう', 'مطعم الشرق'])('leaves %s unchanged', (text) => {
  expect(normalizeText(text)).toBe(text);
});

test.each([
  ['Milk', ' mILK'],
  ['Café', 'CAFE\u0301'],
  ['Größe', 'GRÖSSE'],
])('gives %j and %j the same key', (first, second) => {
  expect(getNameKey(first)).toBe(getNameKey(second));
});
