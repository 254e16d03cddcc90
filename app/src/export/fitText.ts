import { estimateTextWidth } from '@rankshape/core';

export const LINE_HEIGHT_RATIO = 1.25;
/** Android rounds a font size up to whole pixels, which widens text. */
const ROUNDING_WIDTH_FACTOR = 1.03;
const MIN_FONT_SIZE = 6;

export interface SizedText {
  text: string;
  fontSize: number;
}

/** `width` and `height` are upper estimates. */
export interface FittedText extends SizedText {
  width: number;
  height: number;
}

interface TextConstraints {
  maxWidth: number;
  maxHeight: number;
  maxFontSize: number;
  /** The text style's width relative to Inter SemiBold without letter spacing. */
  widthFactor?: number;
}

/** Wraps at spaces, and breaks a word that is wider than `maxWidth` between characters. */
function countLines(text: string, fontSize: number, maxWidth: number): number {
  const isFitting = (line: string): boolean => estimateTextWidth(line, fontSize) <= maxWidth;
  if (isFitting(text)) return 1;
  let lineCount = 0;
  let line = '';
  for (const word of text.split(' ')) {
    if (lineCount > 0 && isFitting(`${line} ${word}`)) {
      line += ` ${word}`;
      continue;
    }
    lineCount += 1;
    line = '';
    for (const character of word) {
      if (!isFitting(line + character)) {
        lineCount += 1;
        line = '';
      }
      line += character;
    }
  }
  return lineCount;
}

/** Replaces line breaks and tabs, whose size `fitText` does not estimate. */
function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Returns `rawText` at the largest whole font size at which it wraps within `constraints`. */
export function fitText(rawText: string, constraints: TextConstraints): FittedText {
  const { maxWidth, maxHeight, maxFontSize: fontSize, widthFactor = 1 } = constraints;
  const text = collapseWhitespace(rawText);
  const effectiveFontSize = fontSize * widthFactor * ROUNDING_WIDTH_FACTOR;
  const height = countLines(text, effectiveFontSize, maxWidth) * fontSize * LINE_HEIGHT_RATIO;
  if (height > maxHeight && fontSize > MIN_FONT_SIZE)
    return fitText(text, { ...constraints, maxFontSize: fontSize - 1 });
  return { text, fontSize, height, width: Math.min(maxWidth, estimateTextWidth(text, effectiveFontSize)) };
}

/** Reduces `texts` to their smallest font size, but none to less than `minSharedFontSize` on account of another. */
export function equalizeFontSizes<Text extends SizedText>(texts: Text[], minSharedFontSize: number): Text[] {
  const sharedFontSize = Math.max(minSharedFontSize, Math.min(...texts.map((text) => text.fontSize)));
  return texts.map((text) => ({ ...text, fontSize: Math.min(text.fontSize, sharedFontSize) }));
}

/** A participant's name, followed by a smaller `detail` that may be empty. */
export interface FittedName extends FittedText {
  detail: string;
}

export function fitName(name: string, detail: string, constraints: TextConstraints): FittedName {
  return { ...fitText(`${name} ${detail}`.trim(), constraints), text: collapseWhitespace(name), detail };
}
