import type { Point, PostalCodeInfo } from '@disaster-warning/core';
import { useRef, useState } from 'react';
import { failureOf } from '../../../services/api';
import { lookUpPostalCode, resolvePostalCode } from '../../../services/postal-codes.service';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { savePlace } from '../../../store/places.slice';
import { labelIn, postalCodeIn } from '../input';

const ERRORS = { 'not-found': 'editor.not-found', offline: 'editor.offline', server: 'editor.server', refused: 'editor.server' };

/** Errors are keys of texts. What was typed stays whatever fails. */
export function usePlaceEditor(id: string | undefined) {
  const dispatch = useAppDispatch();
  const place = useAppSelector((state) => state.places.find((each) => each.id === id));
  const [label, setLabel] = useState(place?.label ?? '');
  const [codeText, setCodeText] = useState(place?.postalCode ?? '');
  const [found, setFound] = useState<PostalCodeInfo | undefined>(place && { ...place, name: '' });
  const [errors, setErrors] = useState<{ label?: string; code?: string }>({});
  const [phase, setPhase] = useState<'editing' | 'saving' | 'saved'>('editing');
  const latest = useRef<Promise<PostalCodeInfo>>(undefined);
  const isSaving = useRef(false);

  /** Shows a look-up's result, unless a later one has begun. */
  async function follow(lookUp: Promise<PostalCodeInfo>, messages = ERRORS) {
    latest.current = lookUp;
    const result = await lookUp.catch((error: unknown) => messages[failureOf(error)]);
    const info = typeof result === 'string' ? undefined : result;
    if (latest.current === lookUp) {
      if (info) setFound(info);
      setErrors((old) => ({ ...old, code: typeof result === 'string' ? result : undefined }));
    }
    return info;
  }

  function typeCode(text: string) {
    setCodeText(text);
    setErrors((old) => ({ ...old, code: undefined }));
    latest.current = undefined;
    const code = postalCodeIn(text);
    if (code && code !== found?.postalCode) void follow(lookUpPostalCode(code));
  }

  async function pick(point: Point) {
    const resolving = resolvePostalCode(point).then((info) => ({ ...info, ...point }));
    const info = await follow(resolving, { ...ERRORS, 'not-found': 'editor.abroad' });
    if (info && latest.current === resolving) setCodeText(info.postalCode);
  }

  const code = postalCodeIn(codeText);
  const shown = found?.postalCode === code ? found : undefined;

  async function save() {
    const cleanLabel = labelIn(label);
    setErrors({ label: cleanLabel ? undefined : 'editor.badLabel', code: code ? undefined : 'editor.badCode' });
    if (!cleanLabel || !code || isSaving.current) return;
    isSaving.current = true;
    setPhase('saving');
    const info = shown ?? (await follow(lookUpPostalCode(code)));
    const outcome =
      info && dispatch(savePlace({ id, label: cleanLabel, postalCode: info.postalCode, lat: info.lat, lon: info.lon }));
    if (outcome === 'limit' || outcome === 'duplicate')
      setErrors({ label: outcome === 'limit' ? 'places.limit' : 'editor.duplicate' });
    isSaving.current = outcome === 'saved';
    setPhase(outcome === 'saved' ? 'saved' : 'editing');
  }

  const isChanged = label !== (place?.label ?? '') || codeText !== (place?.postalCode ?? '');
  return { label, setLabel, codeText, typeCode, shown, errors, phase, isChanged, pick, save };
}
