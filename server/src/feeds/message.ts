import type { Language, Warning } from '@disaster-warning/core';
import type { StatedArea } from '../areas/stated-area';

export type Texts = Pick<Warning, 'headline' | 'text' | 'instruction'>;

/** One message about a warning, whatever format it came in. Times are UTC. */
export type Message = Pick<Warning, 'source' | 'msgType' | 'level' | 'issuer' | 'onset' | 'expires'> & {
  identifier: string;
  /** The messages that this one replaces or cancels. */
  references: string[];
  sent: string;
  texts: Record<Language, Texts>;
  area: StatedArea;
};
