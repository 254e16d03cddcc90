import { buildPolygonPath, getValuePoints } from './radarGeometry';

test('plots the first axis upward and the others clockwise', () => {
  expect(buildPolygonPath(getValuePoints([10, 10, 10, 10], 100))).toBe('M0 -100L100 0L0 100L-100 0Z');
});

test('plots a value in proportion to the radius', () => {
  expect(getValuePoints([2.5, 0, 0], 100)[0].y).toBe(-25);
});

test('plots an unrated axis at the center', () => {
  expect(buildPolygonPath(getValuePoints([null, 10, 10, 10], 100))).toMatch(/^M0 0L/);
});
