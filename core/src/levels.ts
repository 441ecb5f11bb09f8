import { z } from 'zod';
import type { Language } from './language';

export const LEVELS = [1, 2, 3, 4] as const;
export const levelSchema = z.literal(LEVELS, 'must be 1, 2, 3 or 4');
export type Level = z.infer<typeof levelSchema>;

export const LEVEL_NAMES: Record<Language, Record<Level, string>> = {
  en: { 1: 'Info', 2: 'Moderate', 3: 'Severe', 4: 'Extreme' },
  de: { 1: 'Info', 2: 'Mäßig', 3: 'Schwer', 4: 'Extrem' },
};

export const isUrgent = (level: Level) => level >= 3;
