import { buildEvaluation, buildParticipants, buildRubric } from '@rankshape/dev/testing/factories';
import { readStoredRecords, renderApp } from '@rankshape/dev/testing/renderApp';
import { getSegment } from '@rankshape/dev/testing/screenActions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

const records = {
  rubrics: [buildRubric()],
  evaluations: [
    buildEvaluation({ participants: buildParticipants({ Alpha: [5, 5, 5], Beta: [9, 9] }) }),
    buildEvaluation({ id: 'e2', title: 'Crème brûlée' }),
  ],
};

function requestDeletion() {
  fireEvent(screen.getByLabelText(/^Lunch spots/), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

test('shows the empty state on a fresh install', async () => {
  await renderApp();

  expect(screen.getByText('No evaluations yet')).toBeVisible();
});

test('shows the title, rubric, participant count and leader on a card', async () => {
  await renderApp({ records });

  expect(
    screen.getByLabelText('Lunch spots, Cafés · 2 participants, Leader · 2 of 3 rated, Beta, 90.0, tier S'),
  ).toBeVisible();
});

test('opens the detail of a pressed card', async () => {
  const { user } = await renderApp({ records });

  await user.press(screen.getByLabelText(/^Lunch spots/));

  expect(getSegment('Participants')).toBeSelected();
});

test.each([
  ['Delete', ['e2']],
  ['Cancel', ['e1', 'e2']],
])('the delete accessibility action and then %s leaves %j', async (buttonName, expectedIds) => {
  const { user, services } = await renderApp({ records });
  requestDeletion();

  await user.press(screen.getByRole('button', { name: buttonName }));

  expect(Object.keys((await readStoredRecords(services)).evaluations)).toEqual(expectedIds);
});

test('moves the screen reader to the title of a dialog', async () => {
  const { services } = await renderApp({ records });
  const setFocus = jest.spyOn(services.system, 'setAccessibilityFocus');
  requestDeletion();

  fireEvent(screen.getByText('Delete this evaluation?'), 'layout');

  expect(setFocus).toHaveBeenCalledTimes(1);
});

test('searches titles, ignoring case and accents', async () => {
  const { user } = await renderApp({ records });

  await user.paste(screen.getByLabelText('Search evaluations'), 'CREME');

  expect(screen.getByText('Crème brûlée')).toBeVisible();
  expect(screen.queryByText('Lunch spots')).toBeNull();
});

test('offers to show all evaluations when a search has no match', async () => {
  const { user } = await renderApp({ records });
  await user.paste(screen.getByLabelText('Search evaluations'), 'pizza');

  await user.press(screen.getByRole('button', { name: 'Show all evaluations' }));

  expect(screen.getByText('Lunch spots')).toBeVisible();
});

if (Platform.OS === 'android') {
  test('the back button closes a dialog', async () => {
    await renderApp({ records });
    requestDeletion();

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Delete this evaluation?')).toBeNull();
  });
}
