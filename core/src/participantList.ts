import { isBlank, normalizeText } from './text';

const LINE_BREAK_PATTERN = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
const CODE_FENCE_PATTERN = /^```\w*$/;
/** A cell as a spreadsheet quotes it. */
const QUOTED_CELL_PATTERN = /(^|\t)"([^"]*(?:""[^"]*)*)"(?=\t|$)/gm;
/** Whitespace, and the zero-width characters that chat apps put before a line. */
const INDENT_PATTERN = /^[\s\u200B\u200E\u200F\u2060]+/;

const MARKER_PATTERNS = [
  /^[•◦▪▫‣⁃●○■□►▶·・\uF0B7]\uFE0F?/, // Bullet
  /^(?:[-*+–—>](?=\s|$)|o(?=\t))/, // A character that is a bullet only before whitespace
  /^(?:\d{1,3}|1000)\.(?=\s|$)/, // "1."
  /^(?:\d{1,4}\.?|\(\d{1,2})\)/, // "1)" and "(1)", but not "(500) Days of Summer"
  /^(?:[a-z]\)(?=\s)|\d\uFE0F?\u20E3)/, // "a)" and a keycap emoji
  /^(?:\[[ xX]?\]|[☐☑☒✓✔✅⬜]\uFE0F?)/, // Checkbox
];

/** Prefixes that also start real names, as in "2001: A Space Odyssey" and "*batteries not included". */
const AMBIGUOUS_NUMBER_PATTERN = /^(?:#(\d+)[.:]?|(\d+)(?:[.:、](?!\d)| [-–—] ))/;
const AMBIGUOUS_BULLET_PATTERN = /^[-*](?![\d*])/;

/** Each matches one item of a single-line list. Quoted text and a thousands separator do not end an item. */
const SEMICOLON_ITEM_PATTERN = / ?"[^"]*"(?=;|$)|[^;；؛]+/g;
const COMMA_ITEM_PATTERN = / ?"[^"]*"(?=,|$)|(?:\d(?:,\d{3})+ |[^,，、،])+/g;

/** Unquotes spreadsheet cells and puts each on one line. Outside a table, plain quotes are part of the name. */
function unquoteCells(text: string): string {
  const isTable = text.includes('"\t');
  return text.replace(QUOTED_CELL_PATTERN, (cell, separator: string, content: string) =>
    isTable || /\n|""/.test(content) ? separator + content.replace(/""/g, '"').replace(/\s+/g, ' ') : cell,
  );
}

function removeIndent(line: string): string {
  return line.replace(INDENT_PATTERN, '');
}

function splitSingleLine(line: string): string[] {
  const itemPattern = /[;；؛]/.test(line) ? SEMICOLON_ITEM_PATTERN : COMMA_ITEM_PATTERN;
  const items = line.match(itemPattern) ?? [];
  return items.length === 1 ? items : items.map((item) => item.trim().replace(/^"([^"]*)"$/, '$1'));
}

/** Removes an ambiguous prefix only when every line has it, with any numbers counting from 1. */
function removeAmbiguousMarkers(lines: string[]): string[] {
  if (lines.length < 2) return lines;
  const isNumbered = lines.every((line, index) => {
    const match = AMBIGUOUS_NUMBER_PATTERN.exec(line);
    return Number(match?.[1] ?? match?.[2]) === index + 1;
  });
  if (isNumbered) return lines.map((line) => line.replace(AMBIGUOUS_NUMBER_PATTERN, ''));
  const isBulleted = lines.every((line) => AMBIGUOUS_BULLET_PATTERN.test(line));
  return isBulleted ? lines.map((line) => line.slice(1)) : lines;
}

function removeMarkers(line: string): string {
  return MARKER_PATTERNS.reduce(
    (rest, pattern) => removeIndent(rest.replace(pattern, '')),
    removeIndent(line),
  );
}

function extractName(line: string): string {
  const [firstCell = ''] = removeMarkers(line).split('\t');
  return normalizeText(
    firstCell
      .trim()
      .replace(/[,;]$/, '')
      .replace(/\u00A0/g, ' '),
  );
}

/** Extracts names from pasted text, in order. Duplicates and overlong names are returned for the caller to flag. */
export function parseParticipantList(text: string): string[] {
  const lines = unquoteCells(removeIndent(text.replace(LINE_BREAK_PATTERN, '\n')))
    .split('\n')
    .map(removeIndent)
    .filter((line) => line !== '' && !CODE_FENCE_PATTERN.test(line));
  const items = lines.flatMap((line) =>
    lines.length === 1 && !line.includes('\t') ? splitSingleLine(line) : line,
  );
  return removeAmbiguousMarkers(items)
    .map(extractName)
    .filter((name) => !isBlank(name));
}

/** Whether a line of `text` has cells after its first, which `parseParticipantList` ignores. */
export function hasExtraColumns(text: string): boolean {
  return text.split(/[\r\n]/).some((line) => removeMarkers(line).trim().includes('\t'));
}
