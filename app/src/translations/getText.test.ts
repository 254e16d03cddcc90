import { getText } from './getText';

test.each(['%{score}', '{{score}}', '$&', '_#$#_'])('inserts the name %s literally', (name) => {
  expect(getText('compare.changeParticipant', { name, score: '70.0' })).toBe(`Change ${name}, 70.0`);
});

test.each([
  [1, '1 participant'],
  [1000, '1,000 participants'],
])('formats the count %d', (count, expectedText) => {
  expect(getText('common.participantCount', { count })).toBe(expectedText);
});
