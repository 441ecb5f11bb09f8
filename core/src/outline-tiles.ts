import polyline from '@mapbox/polyline';
import { z } from 'zod';
import { boundsAround, distanceToBoundsM, polygonsOf, type Bounds, type Point, type Position, type Shape } from './geometry';
import { postalCodeInfoSchema, type PostalArea } from './postal-codes';

const TILE_LON = 0.3;
const TILE_LAT = 0.2;
const DECIMALS = 4;

/** `column_row` in a grid of about 21 by 22 km that starts at 0°, 0°. */
export const tileIdSchema = z.string().regex(/^-?\d{1,3}_-?\d{1,3}$/, 'must be a tile such as 44_262');

/** Every outline that reaches into a tile, whole. Codes that share an outline share an entry. */
export const outlineTileSchema = z.object({
  version: z.string(),
  outlines: z.array(z.object({ codes: z.array(postalCodeInfoSchema), polygons: z.array(z.array(z.string())) })),
});
export type OutlineTile = z.infer<typeof outlineTileSchema>;

export const tileAt = ({ lat, lon }: Point) => `${Math.floor(lon / TILE_LON)}_${Math.floor(lat / TILE_LAT)}`;

export function tileBounds(id: string): Bounds {
  const [column, row] = id.split('_').map(Number) as [number, number];
  return [column * TILE_LON, row * TILE_LAT, (column + 1) * TILE_LON, (row + 1) * TILE_LAT];
}

/** The tiles within a distance of a point, nearest first. */
export function tilesAround(point: Point, metres: number) {
  const [west, south, east, north] = boundsAround(point, metres);
  const tiles = [];
  for (let column = Math.floor(Math.max(west, -180) / TILE_LON); column * TILE_LON <= Math.min(east, 180); column++) {
    for (let row = Math.floor(south / TILE_LAT); row * TILE_LAT <= north; row++) {
      const id = `${column}_${row}`;
      tiles.push({ id, distance: distanceToBoundsM(tileBounds(id), point) });
    }
  }
  return tiles
    .filter(({ distance }) => distance <= metres)
    .sort((a, b) => a.distance - b.distance)
    .map(({ id }) => id);
}

/** A shape as encoded polylines, one per ring, to about 10 m. */
export const packShape = (shape: Shape) => polygonsOf(shape).map((rings) => rings.map((ring) => polyline.encode(ring, DECIMALS)));

export const unpackShape = (polygons: string[][]): Shape => ({
  type: 'MultiPolygon',
  coordinates: polygons.map((rings) => rings.map((ring) => polyline.decode(ring, DECIMALS) as Position[])),
});

export const areasOfTile = (tile: OutlineTile): PostalArea[] =>
  tile.outlines.flatMap(({ codes, polygons }) => {
    const outline = unpackShape(polygons);
    return codes.map((code) => ({ ...code, outline }));
  });
