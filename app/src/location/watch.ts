import { AppState } from 'react-native';
import { isLocating } from '../store/location.slice';
import type { AppStore } from '../store/store';
import { checkAccess } from './access';
import { alertIfInside, selectEntryCandidates } from './entry-alerts';
import { handleFix, placeGeofences } from './fixes';
import { locator } from './locator';
import { forgetOutlines } from './outline-cache';

// A phone that lies still gets no fixes unless it asks.
const ASK_AGAIN_MS = 15 * 60_000;

/** Keeps the system's location services in step with the state while the app is open. Returns its stop. */
export function startLocation(store: AppStore) {
  let stopWatching: (() => void) | undefined;
  let mode: string | undefined;
  let tested: string | undefined;

  function restartWatching() {
    stopWatching?.();
    const wanted = isLocating(store.getState().location);
    stopWatching = wanted ? locator.watch((fix) => void store.dispatch(handleFix(fix))) : undefined;
  }

  function followState() {
    const state = store.getState();
    const { location, status } = state;
    const locating = isLocating(location);
    const nextMode = `${locating} ${location.permission} ${location.servicesOn} ${status.online}`;
    if (nextMode !== mode) {
      mode = nextMode;
      restartWatching();
      const inBackground = locating && location.permission === 'background';
      // These fail without the permission, which the next access check shows.
      void Promise.allSettled([
        locator.setBackgroundUpdates(inBackground),
        inBackground || locator.setGeofences([]),
        locating || forgetOutlines(),
      ]);
    }

    const candidates = `${status.notifications} ${selectEntryCandidates(state).map(({ revision }) => revision)}`;
    if (candidates !== tested) {
      tested = candidates;
      void store.dispatch(alertIfInside()).then(() => store.dispatch(placeGeofences()));
    }
  }

  const unsubscribe = store.subscribe(followState);
  const timer = setInterval(restartWatching, ASK_AGAIN_MS);
  const foreground = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') void store.dispatch(checkAccess()).then(restartWatching);
  });
  void store.dispatch(checkAccess());

  return () => {
    unsubscribe();
    clearInterval(timer);
    foreground.remove();
    stopWatching?.();
  };
}
