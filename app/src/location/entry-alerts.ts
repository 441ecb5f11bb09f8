import { alertText, isActive, isWithin, type Point, type Warning } from '@disaster-warning/core';
import { currentLanguage, i18n } from '../locales/i18n';
import { tray } from '../notifications/tray';
import { logNotified } from '../store/notified.slice';
import type { Fix } from '../store/location.slice';
import { selectActiveWarnings } from '../store/selectors';
import type { AppThunk, RootState } from '../store/store';
import { inTurn } from '../sync/in-turn';

const MAX_ACCURACY_M = 1000;

/** A code merely derived from the polygon lists a warning, but is not the danger area. */
const isInside = (warning: Warning, position: Point, accuracyM: number | null, postalCode: string | null) =>
  (postalCode !== null && warning.namedCodes.includes(postalCode)) ||
  (warning.polygon !== null && isWithin(warning.polygon, position, Math.min(accuracyM ?? 0, MAX_ACCURACY_M)));

const covers = (warning: Warning, id: string, level: number) =>
  (id === warning.id || warning.formerIds.includes(id)) && level >= warning.level;

/** The cached warnings that would alert here and have not yet, at their present level. */
export function selectEntryCandidates(state: RootState) {
  const logged = state.notified.filter(({ locationKey }) => locationKey === 'current');
  return selectActiveWarnings(state).filter(
    (warning) =>
      warning.level >= state.settings.minLevel &&
      isActive(warning, Date.now()) &&
      !logged.some(({ warningId, level }) => covers(warning, warningId, level)),
  );
}

const alertOnce =
  (fix?: Fix): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { location } = getState();
    if (!location.position) return;
    const { position, accuracyM } = fix ?? { position: location.position, accuracyM: location.accuracyM };
    const entered = selectEntryCandidates(getState()).filter((warning) =>
      isInside(warning, position, accuracyM, location.postalCode),
    );
    if (entered.length === 0) return;

    // A killed app cannot log a push, so the tray is the only record of it.
    const received = getState().notified.map(({ warningId: id, level, notifiedAt }) => ({
      id,
      level,
      shownAt: Date.parse(notifiedAt),
    }));
    const pushes = [...received, ...(await tray.presented().catch(() => []))];
    const positionAt = (time: number) => (time < Date.parse(location.updatedAt ?? '') && location.previousPosition) || position;
    const where = location.town ?? i18n.t('warnings.current');

    // The highest level rings last, and so lies on top.
    for (const warning of entered.sort((a, b) => a.level - b.level)) {
      const { id, source, level, headline, instruction, issuer, onset, expires, updatedAt } = warning;
      const pushedInside = pushes.some(
        (push) =>
          covers(warning, push.id, push.level) && isInside(warning, positionAt(push.shownAt), accuracyM, location.postalCode),
      );
      const postalCode = location.postalCode ?? warning.postalCodes[0] ?? '00000';
      const data = {
        kind: 'warning',
        id,
        source,
        level,
        headline,
        instruction,
        issuer,
        onset,
        expires,
        updatedAt,
        postalCode,
      } as const;
      if (pushedInside || (await tray.show({ data, ...alertText(warning, where, currentLanguage()) }))) {
        dispatch(logNotified({ warningId: id, updatedAt, level, locationKey: 'current', notifiedAt: new Date().toISOString() }));
      }
    }
  };

const oneAtATime = inTurn();

/** Tests a fix, or the known position, against the cache. One test at a time, so that two fixes cannot both ring. */
export const alertIfInside =
  (fix?: Fix): AppThunk<Promise<void>> =>
  (dispatch) =>
    oneAtATime(() => dispatch(alertOnce(fix)));
