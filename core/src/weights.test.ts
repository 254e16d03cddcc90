import { PROPERTY_OPTIONS, weightArbitrary } from '@rankshape/dev/testing/arbitraries';
import { buildCategories, buildParticipants } from '@rankshape/dev/testing/factories';
import fc from 'fast-check';
import { rankParticipants } from './ranking';
import { addWeightPercentages, rerankParticipants } from './weights';

describe('addWeightPercentages', () => {
  const weightsArbitrary = fc.array(weightArbitrary, { minLength: 3, maxLength: 12 });
  const getPercentages = (weights) =>
    addWeightPercentages(buildCategories(weights)).map(({ percentage }) => percentage);
  const getSum = (values) => values.reduce((sum, value) => sum + value, 0);

  test('sums to 100', () => {
    fc.assert(
      fc.property(weightsArbitrary, (weights) => {
        expect(getSum(getPercentages(weights))).toBe(100);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('differs from the exact share by less than 1', () => {
    fc.assert(
      fc.property(weightsArbitrary, (weights) => {
        const errors = getPercentages(weights).map((value, index) =>
          Math.abs(value - (100 * weights[index]) / getSum(weights)),
        );

        expect(Math.max(...errors)).toBeLessThan(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('rounds up the share with the largest remainder', () => {
    expect(getPercentages([3, 2, 1])).toEqual([50, 33, 17]);
  });
});

test('rerankParticipants reports how far each participant moved', () => {
  const participants = buildParticipants({ Alpha: [10, 2], Beta: [6, 3], Gamma: [2, 10] });
  const baselineEntries = rankParticipants(buildCategories([5, 1]), participants);

  const entries = rerankParticipants(buildCategories([2, 3]), baselineEntries);

  expect(entries.map(({ participant, rankChange }) => [participant.name, rankChange])).toEqual([
    ['Gamma', 2],
    ['Alpha', -1],
    ['Beta', -1],
  ]);
});
