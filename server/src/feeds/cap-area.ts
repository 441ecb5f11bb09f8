import { boundsOf, contains, polygonsOf, shapeSchema, type Position, type Ring } from '@disaster-warning/core';
import { wktToGeoJSON } from 'betterknown';
import { circleRing, type StatedArea } from '../areas/stated-area';
import type { CapInfo } from './cap';

const isPosition = ([lon, lat]: Position) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90;

/** CAP writes latitude first. */
const ringOf = (text: string): Ring =>
  [...text.matchAll(/(-?[\d.]+)\s*,\s*(-?[\d.]+)/g)]
    .map(([, lat, lon]): Position => [Number(lon), Number(lat)])
    .filter(isPosition);

function circleOf(text: string): Ring[][] {
  const [center] = ringOf(text);
  const radiusKm = Number(text.trim().split(/\s+/).at(-1));
  // A circle of no radius marks a spot.
  return center && radiusKm >= 0 && radiusKm < 5000
    ? [[circleRing({ lon: center[0], lat: center[1] }, Math.max(radiusKm * 1000, 50))]]
    : [];
}

function wktPolygons(text: string) {
  try {
    return polygonsOf(shapeSchema.parse(wktToGeoJSON(text)));
  } catch {
    // The message's keys still place it.
    return [];
  }
}

function sizeOf(ring: Ring) {
  const [west, south, east, north] = boundsOf(ring);
  return (east - west) * (north - south);
}

/** DWD lists holes apart from their polygons. Each goes to the smallest larger polygon that holds most of it. */
function cutHoles(polygons: Ring[][], holes: Ring[]) {
  const smallestFirst = polygons.map((rings) => ({ rings, size: sizeOf(rings[0]!) })).sort((a, b) => a.size - b.size);
  for (const hole of holes) {
    const sample = hole.filter((_, at) => at % Math.ceil(hole.length / 9) === 0);
    const holds = (outer: Ring) =>
      sample.filter(([lon, lat]) => contains({ type: 'Polygon', coordinates: [outer] }, { lat, lon })).length > sample.length / 2;
    smallestFirst.find(({ rings, size }) => size > sizeOf(hole) && holds(rings[0]!))?.rings.push(hole);
  }
}

/** A warn cell is 8 and the AGS for a municipality; in those starting with 1, 7 or 9 the next five digits are the district. */
const keysOfCell = (cell: string) => (cell.startsWith('8') ? [cell.slice(1)] : /^[179]/.test(cell) ? [cell.slice(1, 6)] : []);

export function statedAreaOf({ area, parameter }: CapInfo): StatedArea {
  const codes = [...area.flatMap(({ geocode }) => geocode), ...parameter];
  const values = (...names: string[]) => codes.filter(({ valueName }) => names.includes(valueName)).map(({ value }) => value);
  const polygons = [
    ...area.flatMap(({ polygon }) => polygon.map((text) => [ringOf(text)])),
    ...area.flatMap(({ circle }) => circle.flatMap(circleOf)),
    ...values('WKT').flatMap(wktPolygons),
  ].filter(([outer]) => outer?.length);
  cutHoles(polygons, values('EXCLUDE_POLYGON').map(ringOf));
  const keys = [
    ...values('warnVerwaltungsbereiche', 'SHN', 'ARS', 'AGS').flatMap((list) => list.split(/[\s,]+/)),
    ...values('WARNCELLID').flatMap(keysOfCell),
  ];
  return { polygons, keys: keys.filter((key) => /^(\d{5}|\d{8}|\d{12})$/.test(key)), postalCodes: [] };
}
