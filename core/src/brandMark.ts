import { buildPolygonPath, getRingPoints, getValuePoints } from './radarGeometry';

/** Returns the SVG path data of the Rankshape mark, centered on the origin: a hexagon around a radar polygon. */
export function buildBrandMarkPaths(radius: number): { outline: string; polygon: string } {
  return {
    outline: buildPolygonPath(getRingPoints(6, radius)),
    polygon: buildPolygonPath(getValuePoints([7.4, 3.8, 6.8, 4.6, 5.4, 3.4], radius)),
  };
}
