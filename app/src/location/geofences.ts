import { boundsOf, contains, distanceM, distanceToBorderM, polygonsOf, type Point, type Shape } from '@disaster-warning/core';
import type { Geofence } from './locator.types';

/** iOS watches no more. */
const MAX_GEOFENCES = 20;
// Network positions cannot tell a smaller circle; a larger one would outrun the cached surroundings.
const MIN_RADIUS_M = 200;
const MAX_EXIT_RADIUS_M = 5000;

function enclosing(area: Shape) {
  const corners = polygonsOf(area).flatMap((rings) => rings[0] ?? []);
  const [west, south, east, north] = boundsOf(corners);
  const center = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return { center, radiusM: corners.reduce((most, [lon, lat]) => Math.max(most, distanceM(center, { lat, lon })), MIN_RADIUS_M) };
}

/**
 * Circles around the nearest warned areas, and one around the phone that it must leave before it can reach
 * any of them or another postal code. That one covers areas whose own circle already holds the phone.
 */
export function planGeofences(
  position: Point,
  postalOutline: Shape | null,
  warned: { id: string; polygon: Shape }[],
): Geofence[] {
  const ahead = warned
    .filter(({ polygon }) => !contains(polygon, position))
    .map((warning) => ({ ...warning, awayM: distanceToBorderM(warning.polygon, position) }))
    .sort((a, b) => a.awayM - b.awayM);
  const borderM = postalOutline ? distanceToBorderM(postalOutline, position) : Infinity;
  const radiusM = Math.max(MIN_RADIUS_M, Math.min(borderM, ahead[0]?.awayM ?? Infinity, MAX_EXIT_RADIUS_M));
  const around = ahead
    .slice(0, MAX_GEOFENCES - 1)
    .map(({ id, polygon }): Geofence => ({ id, ...enclosing(polygon), wakesOn: 'enter' }))
    .filter((fence) => distanceM(fence.center, position) > fence.radiusM);
  return [{ id: 'here', center: position, radiusM, wakesOn: 'exit' }, ...around];
}
