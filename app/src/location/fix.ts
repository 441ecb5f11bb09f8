import type { Fix } from '../store/location.slice';

type Reading = { coords: { latitude: number; longitude: number; accuracy: number | null }; timestamp: number };

export const fixOf = ({ coords, timestamp }: Reading): Fix => ({
  position: { lat: coords.latitude, lon: coords.longitude },
  accuracyM: coords.accuracy,
  at: timestamp,
});
