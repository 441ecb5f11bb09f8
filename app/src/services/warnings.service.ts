import {
  listingHeadersSchema,
  listingSchema,
  MAX_HELD,
  warningSchema,
  type CurrentLocationRequest,
  type Warning,
} from '@disaster-warning/core';
import type { AxiosResponse } from 'axios';
import { currentLanguage } from '../locales/i18n';
import { api } from './api';

const revisionsOf = (held: Warning[]) => held.flatMap(({ revision }) => revision || []).slice(0, MAX_HELD);

function listingOf({ data, headers }: AxiosResponse, held: Warning[]) {
  const warnings = listingSchema
    .parse(data)
    .flatMap((entry) => ('held' in entry ? held.filter(({ id }) => id === entry.id) : entry));
  return { warnings, headers: listingHeadersSchema.parse({ ...headers }) };
}

export const fetchWarnings = async (codes: string[], held: Warning[]) =>
  listingOf(
    await api.get('/warnings', { params: { codes: codes.join(), lang: currentLanguage(), have: revisionsOf(held).join() } }),
    held,
  );

export const fetchNearby = async (cell: Pick<CurrentLocationRequest, 'postalCode' | 'cellLat' | 'cellLon'>, held: Warning[]) =>
  listingOf(await api.post('/current-location', { ...cell, lang: currentLanguage(), have: revisionsOf(held) }), held);

export const fetchWarning = async (id: string) =>
  warningSchema.parse((await api.get(`/warnings/${id}`, { params: { lang: currentLanguage() } })).data);
