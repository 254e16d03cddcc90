import { countCharacters, getTextError, normalizeText, type TextLimit } from '@rankshape/core';
import { getText } from '../translations/getText';

/** Returns the message for invalid `text`, or null. A null `blankMessage` suppresses the error on an untouched field. */
export function getTextErrorMessage(
  text: string,
  limit: TextLimit,
  blankMessage: string | null = null,
): string | null {
  const error = getTextError(text, limit);
  if (error === 'too-long') {
    return getText('common.tooLong', {
      max: limit.max,
      count: countCharacters(normalizeText(text)) - limit.max,
    });
  }
  return error === 'blank' ? blankMessage : null;
}
