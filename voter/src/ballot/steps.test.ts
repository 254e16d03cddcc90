import { resolveStep } from './steps';

const context = { participants: [{ id: 'p1', name: 'Alpha' }], nickname: 'Night owl', hasVoted: false };

test('keeps the rating step of a listed participant', () => {
  expect(resolveStep('rating:p1', context)).toBe('rating:p1');
});

test('redirects the rating step of a removed participant to the review', () => {
  expect(resolveStep('rating:p2', context)).toBe('review');
});

test('redirects to the start without a valid nickname', () => {
  expect(resolveStep('review', { ...context, nickname: ' ' })).toBe('start');
});

test('redirects the receipt to the review without a vote', () => {
  expect(resolveStep('receipt', context)).toBe('review');
});
