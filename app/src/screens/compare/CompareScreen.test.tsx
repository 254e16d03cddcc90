import { renderDetail } from '@rankshape/dev/testing/detailDriver';
import { buildParticipants } from '@rankshape/dev/testing/factories';
import { screen } from '@testing-library/react-native';

async function openCompare(valuesByName = { Alpha: [1, 1, 1], Beta: [9, 9, 9], Gamma: [null, 5, 5] }) {
  const app = await renderDetail(buildParticipants(valuesByName), 'leaderboard');
  await app.user.press(screen.getByRole('button', { name: 'Compare' }));
  return app;
}

function getComparedNames() {
  return screen
    .getAllByLabelText(/^Change/)
    .map((button) => button.props.accessibilityLabel.match(/^Change (\w+)/)[1]);
}

test('opens on the top two', async () => {
  await openCompare();

  expect(getComparedNames()).toEqual(['Beta', 'Gamma']);
});

test('draws both participants on one chart', async () => {
  await openCompare();

  expect(screen.getByLabelText(/^Radar chart. Beta: Taste 9.0 .* Gamma: Taste Not rated/)).toBeVisible();
});

test('lists both ratings of a category', async () => {
  await openCompare();

  expect(screen.getByLabelText('Value, Beta 9.0 out of 10, Gamma 5.0 out of 10')).toBeVisible();
});

test.each([
  ['replaces a side with the chosen participant', /^Alpha/, ['Beta', 'Alpha']],
  ['swaps the sides when the other side is chosen', /^Beta/, ['Gamma', 'Beta']],
])('%s', async (_, chosenName, expectedNames) => {
  const { user } = await openCompare();

  await user.press(screen.getByLabelText(/^Change Gamma/));
  await user.press(screen.getByRole('radio', { name: chosenName }));

  expect(getComparedNames()).toEqual(expectedNames);
});

test('asks for a second participant', async () => {
  await openCompare({ Alpha: [5] });

  expect(screen.getByText('It takes two to compare')).toBeVisible();
});
