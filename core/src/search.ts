import { getNameKey } from './text';

/** Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks. */
const DIACRITIC_PATTERN = /[\u0300-\u036F\u0591-\u05C7\u064B-\u065F]/g;

/** Characters that have no Unicode decomposition, and what a plain keyboard types for them. */
const ASCII_EQUIVALENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const ASCII_EQUIVALENT_PATTERN = new RegExp(`[${Object.keys(ASCII_EQUIVALENTS).join('')}]`, 'g');

function getSearchKey(text: string): string {
  return getNameKey(text)
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(ASCII_EQUIVALENT_PATTERN, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

/** Returns the items whose text contains every word of `query`, ignoring case and accents. */
export function searchItems<Item>(items: Item[], query: string, getItemText: (item: Item) => string): Item[] {
  const words = getSearchKey(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const searchKey = getSearchKey(getItemText(item));
    return words.every((word) => searchKey.includes(word));
  });
}
