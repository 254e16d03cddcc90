import { classifyGesture, getPressedRating, getRatingAtPosition } from './sliderGeometry';

const track = { left: 50, width: 200 };

test.each([
  [0, 0],
  [54, 0],
  [56, 0.5],
  [200, 7.5],
  [400, 10],
])('maps clientX %d to the rating %d', (clientX, expectedRating) => {
  expect(getRatingAtPosition(clientX, track)).toBe(expectedRating);
});

test('a press on the edge of the thumb selects the rating of the thumb', () => {
  expect(getPressedRating(63, track, 0)).toBe(0);
});

test('a press beside the thumb selects the rating at that position', () => {
  expect(getPressedRating(70, track, 0)).toBe(1);
});

test.each([
  [5, 3, 'undecided'],
  [12, 10, 'undecided'],
  [-12, 3, 'drag'],
  [3, -12, 'scroll'],
  [12, 12, 'scroll'],
])('classifies a displacement of %d, %d as %s', (deltaX, deltaY, expectedType) => {
  expect(classifyGesture(deltaX, deltaY)).toBe(expectedType);
});
