import type { Warning } from '@disaster-warning/core';
import { useEffect, useState } from 'react';
import { failureOf } from '../../../services/api';
import { fetchWarning } from '../../../services/warnings.service';
import { useAppSelector } from '../../../store/hooks';
import { selectWarning } from '../../../store/selectors';

/** A warning from the cache. Of one that is not there, only the server can say that it has ended. */
export function useWarning(id: string): Warning | 'loading' | 'ended' | 'unreachable' {
  const cached = useAppSelector((state) => selectWarning(state, id));
  const [fetched, setFetched] = useState<Warning | 'loading' | 'ended' | 'unreachable'>('loading');
  const isCached = cached !== undefined;
  useEffect(() => {
    if (!isCached)
      fetchWarning(id).then(setFetched, (error) => setFetched(failureOf(error) === 'not-found' ? 'ended' : 'unreachable'));
  }, [id, isCached]);
  return cached ?? fetched;
}
