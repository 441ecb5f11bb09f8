import { z } from 'zod';

export const LANGUAGES = ['de', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** German for any German tag (`de`, `DE`, `de-AT`), English for every other language. */
export const languageOf = (tag: string): Language => (/^de($|[-_])/i.test(tag) ? 'de' : 'en');

export const languageSchema = z
  .string()
  .regex(/^[a-z]{2,3}([-_][a-z\d]{1,8}){0,4}$/i, 'must be a language tag such as de or en')
  .transform(languageOf)
  .default('de');
