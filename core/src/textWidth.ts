/** Returns an upper estimate of the advance width of `character` in Inter SemiBold, in em. */
function estimateCharacterWidth(character: string): number {
  if (' iljI'.includes(character)) return 0.3;
  if ("ftr!|()[]/.,:;'’".includes(character)) return 0.41;
  if ('mwMW@%—―…©¼½¾ÆæŒœĲŴŵΉΌΎΏΜΦΨЋМШЩЫщљњ'.includes(character)) return 1.02;
  if ('ЖЮЉЊ'.includes(character)) return 1.13;
  if (character >= 'a' && character <= 'z') return 0.62;
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint < 0x41) return 0.67; // Digits and punctuation
  if (codePoint < 0x370) return 0.77; // Uppercase and accented Latin
  if (codePoint < 0x2190) return 0.85; // Other alphabets
  if (codePoint >= 0x2e80 && codePoint <= 0xffff) return 1.05; // CJK
  return 1.4; // Symbols and emoji
}

/** Estimates the rendered width of `text`, for layouts that are computed before rendering. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthInEm = 0;
  for (const character of text) widthInEm += estimateCharacterWidth(character);
  return Math.ceil(widthInEm * fontSize);
}
