import { z } from 'zod';

/** Every way in which the API refuses a call, with its status. */
export const PROBLEM_STATUS = {
  invalid: 400,
  unauthorized: 401,
  'not-found': 404,
  'too-large': 413,
  'unsupported-type': 415,
  internal: 500,
  // Never 429: the app does not retry a registration that got a 4xx.
  unavailable: 503,
} as const;
export type ProblemCode = keyof typeof PROBLEM_STATUS;

export const problemSchema = z.object({
  error: z.enum(Object.keys(PROBLEM_STATUS) as ProblemCode[]),
  message: z.string(),
  field: z.string().optional(),
});
export type Problem = z.infer<typeof problemSchema>;
