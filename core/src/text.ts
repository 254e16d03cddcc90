import type { TextLimit } from './limits';

export type TextError = 'blank' | 'too-long';

/** Matches text that renders as nothing: whitespace, zero-width characters and direction marks. */
const INVISIBLE_TEXT_PATTERN = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u3164]*$/;

// One shared instance: localeCompare with options constructs a collator on every call in Hermes.
const nameCollator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'accent' });

export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

export function isBlank(text: string): boolean {
  return INVISIBLE_TEXT_PATTERN.test(text);
}

/** Counts code points, so a surrogate pair is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Validates the normalized form of `text` against `limit`. Returns null when it is valid. */
export function getTextError(text: string, limit: TextLimit): TextError | null {
  const normalizedText = normalizeText(text);
  if (limit.min > 0 && isBlank(normalizedText)) return 'blank';
  // The UTF-16 length is an upper bound on the code point count, and is free to read.
  const isTooLong = normalizedText.length > limit.max && countCharacters(normalizedText) > limit.max;
  return isTooLong ? 'too-long' : null;
}

/** Returns a key that is equal for names that differ only in case or normalization. */
export function getNameKey(name: string): string {
  // Uppercasing first maps ß to SS and both Greek sigmas to one letter.
  return normalizeText(name).toUpperCase().toLowerCase();
}

/** Orders names case-insensitively and numerically: "Team 2" precedes "team 10". */
export function compareNames(firstName: string, secondName: string): number {
  return nameCollator.compare(firstName, secondName);
}
