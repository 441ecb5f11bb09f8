import {
  areasOfTile,
  NEARBY_M,
  outlineTileSchema,
  pickPostalArea,
  RESOLVE_REACH_M,
  tileAt,
  tilesAround,
  type Point,
  type PostalArea,
} from '@disaster-warning/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetchOutlineTile } from '../services/postal-codes.service';

const PREFIX = 'outlines/';
const FETCH_WITHIN_M = NEARBY_M + 1000;
// At most 25 tiles, and enough that a daily commute fetches none twice.
const KEEP_WITHIN_M = 2 * NEARBY_M;

const decoded = new Map<string, { version: string; areas: PostalArea[] }>();

async function heldTile(id: string) {
  if (!decoded.has(id)) {
    try {
      const tile = outlineTileSchema.parse(JSON.parse((await AsyncStorage.getItem(PREFIX + id)) ?? ''));
      decoded.set(id, { version: tile.version, areas: areasOfTile(tile) });
    } catch {
      // Missing or damaged: it is fetched again.
    }
  }
  return decoded.get(id);
}

/** The postal area at a point from the outlines held: 'abroad' if there is none, 'unknown' if its tile is not held. */
export async function postalAreaAt(point: Point): Promise<PostalArea | 'abroad' | 'unknown'> {
  if (!(await heldTile(tileAt(point)))) return 'unknown';
  const tiles = await Promise.all(tilesAround(point, RESOLVE_REACH_M).map(heldTile));
  const areas = tiles.flatMap((tile) => tile?.areas ?? []);
  return pickPostalArea(areas, point) ?? 'abroad';
}

export async function forgetOutlines(keep: string[] = []) {
  const stored = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
  const far = stored.filter((key) => !keep.includes(key.slice(PREFIX.length)));
  for (const id of decoded.keys()) if (!keep.includes(id)) decoded.delete(id);
  if (far.length > 0) await AsyncStorage.multiRemove(far);
}

/** Fetches the tiles around a point that are missing or of another version. Resolves to whether all are held. */
export async function holdOutlinesAround(point: Point, version: string) {
  await forgetOutlines(tilesAround(point, KEEP_WITHIN_M));
  const results = await Promise.allSettled(
    tilesAround(point, FETCH_WITHIN_M).map(async (id) => {
      if ((await heldTile(id))?.version === version) return;
      const tile = await fetchOutlineTile(id);
      decoded.set(id, { version: tile.version, areas: areasOfTile(tile) });
      await AsyncStorage.setItem(PREFIX + id, JSON.stringify(tile));
    }),
  );
  return results.every(({ status }) => status === 'fulfilled');
}
