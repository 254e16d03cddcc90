import { getText } from '../translations/getText';
import type { ExportResults } from './exportResults';

/** In code points. At 4 bytes each, the whole name stays below the 255 bytes that file systems allow. */
const MAX_TITLE_LENGTH = 40;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

function extractWords(text: string): string[] {
  return text.match(WORD_PATTERN) ?? [];
}

/**
 * Returns a name such as "Our-next-flat-my-ratings-top-five.png". Only letters and digits are kept: file systems
 * reserve some punctuation, and Android's media store detects no MIME type for a name with most of the rest.
 */
export function buildFileName(
  { title, source }: Pick<ExportResults, 'title' | 'source'>,
  extension: 'csv' | 'png',
  suffix = '',
): string {
  const titleWords = extractWords(Array.from(title).slice(0, MAX_TITLE_LENGTH).join(''));
  const stem = titleWords.join('-') || getText('common.appName');
  const suffixWords = extractWords(`${getText(`export.sources.${source}`)} ${suffix}`.toLowerCase());
  return `${stem}-${suffixWords.join('-')}.${extension}`;
}
