import { MAX_BACKUP_BYTES } from '@rankshape/core';
import { buildBackup, buildPickedFile } from '@rankshape/dev/testing/backupFactories';
import { buildEvaluation, buildParticipants, buildRubric } from '@rankshape/dev/testing/factories';
import { buildActiveShare, buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import { readBackup } from './readBackup';

const BACKUP = buildBackup({ shares: [buildActiveShare()], voteCaches: [buildVoteCache()] });
const BACKUP_JSON = JSON.stringify(BACKUP);

function readWithOverrides(overrides) {
  return readBackup(buildPickedFile(JSON.stringify(buildBackup(overrides))));
}

test.each([
  ['a clean file', BACKUP_JSON],
  ['a file with a byte order mark', `\uFEFF${BACKUP_JSON}`],
  ['a file with CRLF line endings', `${JSON.stringify(BACKUP, null, 2)}\n`.replaceAll('\n', '\r\n')],
])('reads %s', async (_, text) => {
  expect(await readBackup(buildPickedFile(text))).toEqual(BACKUP);
});

test.each([
  ['an empty file', 'empty', ''],
  ['half of a backup', 'truncated', BACKUP_JSON.slice(0, BACKUP_JSON.length / 2)],
  ['a backup without its last character', 'truncated', BACKUP_JSON.slice(0, -1)],
  ['a CSV file', 'foreign', 'Rank,Name\n1,Alpha'],
  ['the JSON of another app', 'foreign', '{"schemaVersion":9,"items":[]}'],
  ['JSON null', 'foreign', 'null'],
  [
    'a newer backup with unknown fields',
    'newer-version',
    '{"format":"rankshape-backup","schemaVersion":2,"data":1}',
  ],
])('rejects %s as %s', async (_, reason, text) => {
  await expect(readBackup(buildPickedFile(text))).rejects.toMatchObject({ reason });
});

test('rejects an oversized file before reading it', async () => {
  const file = { name: 'video.mov', sizeBytes: MAX_BACKUP_BYTES + 1, readText: jest.fn() };

  await expect(readBackup(file)).rejects.toMatchObject({ reason: 'too-large' });
  expect(file.readText).not.toHaveBeenCalled();
});

test('rejects a file whose read fails', async () => {
  const file = {
    ...buildPickedFile(BACKUP_JSON),
    readText: () => Promise.reject(new Error('Simulated failure')),
  };

  await expect(readBackup(file)).rejects.toMatchObject({ reason: 'unreadable' });
});

test('names an evaluation with a rating out of range', async () => {
  const evaluations = [buildEvaluation({ participants: buildParticipants({ Alpha: [11] }) })];

  await expect(readWithOverrides({ evaluations })).rejects.toMatchObject({
    reason: 'invalid',
    subject: 'Lunch spots',
  });
});

test('names a rubric without categories', async () => {
  const rubrics = [buildRubric({ categories: [] })];

  await expect(readWithOverrides({ rubrics })).rejects.toMatchObject({
    reason: 'invalid',
    subject: 'Cafés',
  });
});

test('names an evaluation whose rubric is missing', async () => {
  await expect(readWithOverrides({ rubrics: [] })).rejects.toMatchObject({
    reason: 'missing-rubric',
    subject: 'Lunch spots',
  });
});

test('names a share whose evaluation is missing', async () => {
  await expect(readWithOverrides({ evaluations: [], shares: [buildActiveShare()] })).rejects.toMatchObject({
    reason: 'missing-shared-evaluation',
    subject: 'Lunch spots',
  });
});

test('rejects a vote cache whose evaluation is missing', async () => {
  await expect(readWithOverrides({ evaluations: [], voteCaches: [buildVoteCache()] })).rejects.toMatchObject({
    reason: 'missing-voted-evaluation',
  });
});

test.each([
  ['a missing collection', 'shares', undefined],
  ['a version that is not a number', 'schemaVersion', '1'],
  ['a timestamp that is not in UTC', 'createdAt', '2027-01-01T12:00:00+05:30'],
  ['two evaluations with one id', 'evaluations', [buildEvaluation(), buildEvaluation({ title: 'Other' })]],
  ['two active shares of one evaluation', 'shares', [buildActiveShare(), buildActiveShare({ id: 's2' })]],
])('rejects %s and names the field %s', async (_, field, value) => {
  await expect(readWithOverrides({ [field]: value })).rejects.toMatchObject({
    reason: 'invalid',
    subject: field,
  });
});
