import { searchItems } from './search';

test.each([
  ['cafe', 'Café Noir'],
  ['CAFÉ', 'cafe noir'],
  ['noir  cafe ', 'Café Noir'],
  ['strasse', 'Hauptstraße'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ["joe's", 'Joe’s'],
  ['c++ (', 'C++ (advanced)'],
  ['寿司', '寿司さいとう'],
])('matches the query %j to %j', (query, name) => {
  expect(searchItems([name, 'Other'], query, String)).toEqual([name]);
});

test('requires every word of the query', () => {
  expect(searchItems(['Café Noir'], 'cafe blanc', String)).toEqual([]);
});

test('returns every item for a blank query', () => {
  expect(searchItems(['a', 'b'], '  ', String)).toEqual(['a', 'b']);
});
