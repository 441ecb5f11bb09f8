import { countCharacters } from '@disaster-warning/core';

const MAX_LABEL = 40;

/** The code in what people type or paste, such as " 10115 ", "D-10115" or "10115 Berlin". */
export const postalCodeIn = (text: string) => /^\D*(\d{5})\D*$/.exec(text.normalize('NFKC'))?.[1];

export function labelIn(text: string) {
  const label = text.normalize().replace(/\s+/g, ' ').trim();
  return label && countCharacters(label) <= MAX_LABEL ? label : undefined;
}
