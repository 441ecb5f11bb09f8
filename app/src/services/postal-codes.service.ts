import { outlineTileSchema, postalCodeInfoSchema, type Point } from '@disaster-warning/core';
import { api } from './api';

export const lookUpPostalCode = async (code: string) => postalCodeInfoSchema.parse((await api.get(`/postalcodes/${code}`)).data);

export const resolvePostalCode = async ({ lat, lon }: Point) =>
  postalCodeInfoSchema.parse(
    (await api.get('/postalcodes/resolve', { params: { lat: lat.toFixed(5), lon: lon.toFixed(5) } })).data,
  );

export const fetchOutlineTile = async (id: string) => outlineTileSchema.parse((await api.get(`/outlines/${id}`)).data);
