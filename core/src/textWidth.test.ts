import { estimateTextWidth } from './textWidth';

// Advance widths from the hmtx table of Inter SemiBold, at a font size of 100.
test.each([
  [':', 33],
  ['Æ', 101],
  ['œ', 99],
  ['Μ', 92],
  ['Ж', 103],
  ['Њ', 113],
])('does not underestimate the width of %s', (character, advanceWidth) => {
  expect(estimateTextWidth(character, 100)).toBeGreaterThanOrEqual(advanceWidth);
});
