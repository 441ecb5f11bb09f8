import { create, isAxiosError } from 'axios';

/** In a browser the server is the page's own origin. */
export const api = create({ baseURL: process.env.EXPO_PUBLIC_API_URL ?? '', timeout: 20_000 });

export function failureOf(error: unknown) {
  const status = isAxiosError(error) ? error.response?.status : 500;
  if (status === undefined) return 'offline';
  if (status === 404) return 'not-found';
  return status >= 500 || status === 408 || status === 429 ? 'server' : 'refused';
}
