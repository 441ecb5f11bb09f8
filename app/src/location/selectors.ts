import { isLocating } from '../store/location.slice';
import type { RootState } from '../store/store';
import { locator } from './locator';

export function selectLocationStatus({ location }: RootState) {
  if (location.permission === 'denied') return 'denied';
  if (!isLocating(location)) return 'off';
  if (!location.servicesOn) return 'services-off';
  if (location.abroad) return 'abroad';
  return location.postalCode ? 'ok' : 'locating';
}

/** What keeps the current location from being fully watched. */
export function selectLocationIssue(state: RootState) {
  const status = selectLocationStatus(state);
  if (status === 'off' || status === 'denied' || status === 'services-off') return status;
  if (!locator.worksInBackground) return 'browser-only';
  if (state.location.permission !== 'background') return 'background-missing';
  return state.location.approximate ? 'approximate' : null;
}
