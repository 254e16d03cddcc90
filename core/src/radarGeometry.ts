import { MAX_RATING } from './limits';

/** Coordinates are relative to the chart's center, and y increases downward. */
export interface Point {
  x: number;
  y: number;
}

export type MarkerShape = 'circle' | 'square';

const GRID_RING_FRACTIONS = [0.25, 0.5, 0.75];

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Axis 0 points up, and the other axes follow clockwise. */
export function getAxisPoint(axisIndex: number, axisCount: number, distance: number): Point {
  const angle = (2 * Math.PI * axisIndex) / axisCount;
  return { x: distance * Math.sin(angle), y: -distance * Math.cos(angle) };
}

export function getRingPoints(axisCount: number, radius: number): Point[] {
  return Array.from({ length: axisCount }, (_, axisIndex) => getAxisPoint(axisIndex, axisCount, radius));
}

/** Returns one vertex per value. Null is plotted at 0. */
export function getValuePoints(values: (number | null)[], radius: number): Point[] {
  return values.map((value, axisIndex) =>
    getAxisPoint(axisIndex, values.length, ((value ?? 0) / MAX_RATING) * radius),
  );
}

/** Returns SVG path data for the closed polygon through `points`. */
export function buildPolygonPath(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

/** Returns SVG path data for a line from the center to each of `points`. */
export function buildSpokesPath(points: Point[]): string {
  return points.map((point) => `M0 0L${formatPoint(point)}`).join('');
}

/** Returns SVG path data for the grid rings inside the outline. */
export function buildInnerRingsPath(axisCount: number, radius: number): string {
  return GRID_RING_FRACTIONS.map((fraction) =>
    buildPolygonPath(getRingPoints(axisCount, radius * fraction)),
  ).join('');
}

/** Returns SVG path data for a marker at each of `points`, so that one element draws them all. */
export function buildMarkersPath(points: Point[], shape: MarkerShape, radius: number): string {
  const diameter = 2 * radius;
  const arc = `a${radius} ${radius} 0 1 0`;
  const outline =
    shape === 'circle'
      ? `m${-radius} 0${arc} ${diameter} 0${arc} ${-diameter} 0z`
      : `m${-radius} ${-radius}h${diameter}v${diameter}h${-diameter}z`;
  return points.map((point) => `M${formatPoint(point)}${outline}`).join('');
}
