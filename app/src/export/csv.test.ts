import { buildEvaluation, buildParticipants, buildRubric } from '@rankshape/dev/testing/factories';
import { buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import Papa from 'papaparse';
import { computeGroupSummary } from '../sharing/groupSummary';
import { buildCsvFile } from './csv';
import { buildGroupExportResults, buildOwnerExportResults } from './exportResults';

function buildOwnerFile(valuesByName, rubric = buildRubric()) {
  const evaluation = buildEvaluation({ participants: buildParticipants(valuesByName) });
  return buildCsvFile(buildOwnerExportResults({ evaluation, rubric }));
}

const parseRows = (file) => Papa.parse(file.content).data;

test('lists rank, name, score, tier and each category in rank order', () => {
  expect(parseRows(buildOwnerFile({ Alpha: [0, 5, 5], Beta: [9, 9.5, 9] }))).toEqual([
    ['Rank', 'Name', 'Score', 'Tier', 'Taste', 'Value', 'Service'],
    ['1', 'Beta', '92.5', 'S', '9', '9.5', '9'],
    ['2', 'Alpha', '41.7', 'D', '0', '5', '5'],
  ]);
});

test('leaves the cells of missing ratings empty', () => {
  expect(parseRows(buildOwnerFile({ Alpha: [], Beta: [10, 6] })).slice(1)).toEqual([
    ['1', 'Beta', '70', 'B', '10', '6', ''],
    ['', 'Alpha', '', '', '', '', ''],
  ]);
});

test('writes the category means of the group under a group header', () => {
  const rubric = buildRubric();
  const evaluation = buildEvaluation({ participants: buildParticipants({ Alpha: [1, 1, 1] }) });
  const group = computeGroupSummary(rubric.categories, evaluation.participants, buildVoteCache());

  expect(parseRows(buildCsvFile(buildGroupExportResults({ evaluation, rubric }, group)))).toEqual([
    ['Rank', 'Name', 'Group score', 'Tier', 'Taste', 'Value', 'Service'],
    ['1', 'Alpha', '80', 'A', '8', '8', '8'],
  ]);
});

test('starts with a byte order mark', () => {
  expect(buildOwnerFile({}).content).toMatch(/^\uFEFFRank,/);
});

test.each(['Crème brûlée 🍮', 'Salt, "pepper"', 'Two\nlines', '1917', '12 Monkeys', 'A-ha'])(
  'preserves the name %j',
  (name) => {
    expect(parseRows(buildOwnerFile({ [name]: [5] }))[1][1]).toBe(name);
  },
);

test.each(['=SUM(A1)', '+1', '-2+3', '@A1', '＝A1', '=A1\n+A2', '007', '3/4', '1-2', '1e5', '10:30', '1.10'])(
  'marks the name %j as text',
  (name) => {
    expect(parseRows(buildOwnerFile({ [name]: [5] }))[1][1]).toBe(`'${name}`);
  },
);

test('marks a formula in a category header as text', () => {
  const rubric = buildRubric({ categories: [{ id: 'c1', name: '=SUM(A1)', weight: 1 }] });

  expect(parseRows(buildOwnerFile({}, rubric))[0][4]).toBe("'=SUM(A1)");
});
