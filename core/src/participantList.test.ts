import { hasExtraColumns, parseParticipantList } from './participantList';

test.each([
  ['LF line endings', 'Alpha\nBeta'],
  ['CRLF line endings', 'Alpha\r\nBeta\r\n'],
  ['CR line endings', 'Alpha\rBeta'],
  ['Unicode line separators', 'Alpha\u2028Beta'],
  ['a byte order mark', '\uFEFFAlpha\nBeta'],
  ['blank lines and padding', '\n  Alpha\u00A0\n\n\t\n\tBeta  \n'],
  ['bullets', '• Alpha\n◦Beta'],
  ['Markdown bullets', '- Alpha\n* Beta'],
  ['hyphens without a space', '-Alpha\n-Beta'],
  ['an empty bullet', '- Alpha\n-\n- Beta'],
  ['chat bullets with word joiners', '•\u2060  \u2060Alpha\n•\u2060  \u2060Beta'],
  ['numbering', '1. Alpha\n2) Beta'],
  ['numbering in parentheses', '(1) Alpha\n(2) Beta'],
  ['numbering before a tab', '1.\tAlpha\n2.\tBeta'],
  ['numbering without a space', '1.Alpha\n2.Beta'],
  ['numbering with hyphens', '1 - Alpha\n2 - Beta'],
  ['numbering with colons', '1: Alpha\n2: Beta'],
  ['numbering with number signs', '#1 Alpha\n#2 Beta'],
  ['keycap numbering', '1️⃣ Alpha\n2️⃣ Beta'],
  ['checkboxes', '☐ Alpha\n✅ Beta'],
  ['Markdown checkboxes', '- [ ] Alpha\n- [x] Beta'],
  ['tab-separated rows', 'Alpha\t9\tgood\nBeta\t7\t'],
  ['a multi-line cell in a later column', 'Alpha\t"first\nsecond"\nBeta\t7'],
  ['rows with every cell quoted', '"Alpha"\t"9"\n"Beta"\t"7"'],
  ['a code fence from a chat', '```text\nAlpha\nBeta\n```'],
  ['a comma-separated line', 'Alpha, Beta,\n'],
  ['a semicolon-separated line', 'Alpha;Beta'],
  ['a line with fullwidth commas', 'Alpha，Beta'],
  ['a line of quoted names', '"Alpha","Beta"'],
  ['trailing commas', 'Alpha,\nBeta,'],
])('parses %s', (_, text) => {
  expect(parseParticipantList(text)).toEqual(['Alpha', 'Beta']);
});

test.each([
  '2001: A Space Odyssey',
  '12 Angry Men',
  '1917',
  '3:10 to Yuma',
  '3.14 Pies',
  '7-Eleven',
  '(500) Days of Summer',
  '20,000 Leagues Under the Sea',
  '*batteries not included',
  '[REC]',
  '-18 Freezer',
  '#1 Burger',
  '"Heroes"',
  '🍕 Pizza',
  'مطعم الشرق',
])('keeps %s whole', (name) => {
  expect(parseParticipantList(name)).toEqual([name]);
  expect(parseParticipantList(`${name}\nBeta`)).toEqual([name, 'Beta']);
});

test('keeps consecutive house numbers', () => {
  expect(parseParticipantList('1 Mill Lane\n2 Mill Lane')).toEqual(['1 Mill Lane', '2 Mill Lane']);
});

test.each([
  ['on separate lines', 'Paris, Texas\nAlien'],
  ['separated by semicolons', 'Paris, Texas; Alien'],
  ['in quotes', '"Paris, Texas", Alien'],
])('keeps a comma inside names %s', (_, text) => {
  expect(parseParticipantList(text)).toEqual(['Paris, Texas', 'Alien']);
});

test('unescapes quotes in a spreadsheet cell', () => {
  expect(parseParticipantList('"27"" monitor"\t9\nBeta\t7')).toEqual(['27" monitor', 'Beta']);
});

test('replaces a no-break space from a web page with a space', () => {
  expect(parseParticipantList('Mill\u00A0Lane')).toEqual(['Mill Lane']);
});

test('returns duplicates', () => {
  expect(parseParticipantList('Alpha\nalpha')).toEqual(['Alpha', 'alpha']);
});

test('returns an overlong name uncut', () => {
  expect(parseParticipantList('x'.repeat(61))).toEqual(['x'.repeat(61)]);
});

test('returns no name for blank text', () => {
  expect(parseParticipantList(' \n\u200B\n')).toEqual([]);
});

test.each([
  ['Alpha\t9', true],
  ['1.\tAlpha\n\tBeta\t', false],
])('hasExtraColumns of %j is %p', (text, expected) => {
  expect(hasExtraColumns(text)).toBe(expected);
});
