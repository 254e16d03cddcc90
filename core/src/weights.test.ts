import { buildCategories, buildParticipants } from '@rankshape/dev/testing/factories';
import { rankParticipants } from './ranking';
import { addWeightPercentages, rerankParticipants } from './weights';

test.each([
  [
    [3, 2, 1],
    [50, 33, 17],
  ],
  [
    [1, 1, 1],
    [33, 33, 33],
  ],
])('addWeightPercentages of %j gives %j', (weights, expectedPercentages) => {
  expect(addWeightPercentages(buildCategories(weights)).map(({ percentage }) => percentage)).toEqual(
    expectedPercentages,
  );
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
