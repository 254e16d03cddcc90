import { equalizeFontSizes, fitText } from './fitText';

const CONSTRAINTS = { maxWidth: 300, maxHeight: 50, maxFontSize: 20 };

test('keeps short text on one line at the maximum size', () => {
  expect(fitText('Alpha', CONSTRAINTS)).toMatchObject({ fontSize: 20, height: 25 });
});

test('wraps before it reduces the size', () => {
  expect(fitText('The Greater Riverside Community Group', CONSTRAINTS)).toMatchObject({
    fontSize: 20,
    height: 50,
  });
});

test.each(['W', '東', '🍕'])('reduces a word of 60 × %s until it fits', (character) => {
  const { fontSize, height } = fitText(character.repeat(60), CONSTRAINTS);

  expect(fontSize).toBeLessThan(20);
  expect(height).toBeLessThanOrEqual(50);
});

test('replaces line breaks with a space', () => {
  expect(fitText('One\n\ntwo', CONSTRAINTS).text).toBe('One two');
});

test.each([
  [
    [20, 18],
    [18, 18],
  ],
  [
    [20, 9],
    [16, 9],
  ],
])('equalizes the sizes %j to %j with a shared minimum of 16', (fontSizes, expectedSizes) => {
  const texts = fontSizes.map((fontSize) => ({ text: '', fontSize }));

  expect(equalizeFontSizes(texts, 16).map((text) => text.fontSize)).toEqual(expectedSizes);
});
