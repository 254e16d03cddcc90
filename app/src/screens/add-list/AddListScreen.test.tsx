import { renderDetail } from '@rankshape/dev/testing/detailDriver';
import { buildParticipants } from '@rankshape/dev/testing/factories';
import { readStoredRecords } from '@rankshape/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const buildNames = (nameCount) => Array.from({ length: nameCount }, (_, index) => `Team ${index + 1}`);

async function pasteList(names) {
  const app = await renderDetail(buildParticipants({ Alpha: [] }));
  await app.user.press(screen.getByLabelText('Add list'));
  await app.user.paste(screen.getByLabelText('Names'), names.join('\n'));
  return app;
}

async function readStoredNames(services) {
  return (await readStoredRecords(services)).evaluations.e1.participants.map(({ name }) => name);
}

test('appends 25 names with two taps and a paste', async () => {
  const { user, services } = await pasteList(buildNames(25));

  await user.press(screen.getByLabelText('Add 25 participants'));

  expect(await readStoredNames(services)).toEqual(['Alpha', ...buildNames(25)]);
});

test('leaves out a removed row', async () => {
  const { user, services } = await pasteList(['Beta', 'Gamma']);

  await user.press(screen.getByLabelText('Remove Beta'));
  await user.press(screen.getByLabelText('Add 1 participant'));

  expect(await readStoredNames(services)).toEqual(['Alpha', 'Gamma']);
});

test('keeps a row removed when a line is inserted above it', async () => {
  const { user } = await pasteList(['Beta', 'Gamma']);
  await user.press(screen.getByLabelText('Remove Beta'));

  await user.paste(screen.getByLabelText('Names'), 'Delta\nBeta\nGamma');

  expect(screen.queryByLabelText('Remove Beta')).toBeNull();
});

test.each([
  [['ALPHA'], 'Already in this evaluation'],
  [['Beta', 'beta'], 'Listed twice'],
  [['x'.repeat(61)], 'That’s 1 character too long. The limit is 60.'],
])('marks %j as "%s"', async (names, expectedMessage) => {
  await pasteList(names);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('removes every duplicate at once', async () => {
  const { user } = await pasteList(['alpha', 'Beta', 'Beta']);

  await user.press(screen.getByRole('button', { name: 'Remove duplicates' }));

  expect(screen.getByText('1 name')).toBeVisible();
});

test('disables adding while a name is overlong', async () => {
  await pasteList(['Beta', 'x'.repeat(61)]);

  expect(screen.getByLabelText('Add 2 participants')).toBeDisabled();
});

test('refuses a list that exceeds the participant limit', async () => {
  await pasteList(buildNames(1000));

  expect(screen.getByText(/holds up to 1,000 participants, so there is room for 999 more/)).toBeVisible();
  expect(screen.getByLabelText('Add 1,000 participants')).toBeDisabled();
});

test('asks before discarding a pasted list', async () => {
  const { user } = await pasteList(['Beta']);

  await user.press(screen.getByLabelText('Close'));

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});
