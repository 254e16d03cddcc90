import { setAppState, setWindow } from '@rankshape/dev/testing/deviceEvents';
import { dragSlider, rateCategory, renderEditor } from '@rankshape/dev/testing/editorDriver';
import { buildParticipants } from '@rankshape/dev/testing/factories';
import { readStoredRecords } from '@rankshape/dev/testing/renderApp';
import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { RadarFrame } from '../../components/radar/RadarFrame';
import { RadarPolygon } from '../../components/radar/RadarPolygon';
import * as AppTextModule from '../../components/AppText';
import Slider from '@react-native-community/slider';

async function readStoredRatings(services) {
  return (await readStoredRecords(services)).evaluations.e1.participants[0].ratings;
}

function sendAccessibilityAction(categoryName, actionName) {
  fireEvent(screen.getByRole('adjustable', { name: categoryName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}

test('shows 70.0 and tier B for ratings of 10 and 6 at weights 1 and 3', async () => {
  await renderEditor();

  await rateCategory('Taste', 10);
  await rateCategory('Value', 6);

  expect(screen.getByLabelText('70.0, tier B')).toBeVisible();
});

describe('during a slider drag', () => {
  test('updates the score and tier', async () => {
    await renderEditor();

    dragSlider('Taste', 9);

    expect(screen.getByLabelText('90.0, tier S')).toBeVisible();
  });

  test('updates the radar chart', async () => {
    await renderEditor();

    dragSlider('Value', 4.5);

    expect(screen.UNSAFE_getByType(RadarFrame).findByType(RadarPolygon).props.values).toEqual([
      null,
      4.5,
      null,
    ]);
  });

  test('updates the rank', async () => {
    await renderEditor({ participants: buildParticipants({ Alpha: [1], Beta: [5] }) });

    dragSlider('Taste', 6);

    expect(screen.getByText('#1 of 2 · 1 of 3 rated')).toBeVisible();
  });

  test('renders only the score and the value of the dragged row', async () => {
    const renderText = jest.spyOn(AppTextModule, 'AppText');
    await renderEditor({ participants: buildParticipants({ Alpha: [7, 7, 7] }) });
    renderText.mockClear();

    dragSlider('Taste', 7.5);

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual(['70.8', '7.5']);
  });

  test('writes nothing', async () => {
    const { services } = await renderEditor();

    dragSlider('Taste', 9);

    expect(await readStoredRatings(services)).toEqual({});
  });

  test('saves when the app goes to the background', async () => {
    const { services } = await renderEditor();
    dragSlider('Taste', 9);

    await setAppState('background');

    expect(await readStoredRatings(services)).toEqual({ c1: 9 });
  });
});

test('writes a drag once, on release', async () => {
  const { services } = await renderEditor();
  services.storage.writtenKeys.length = 0;

  dragSlider('Taste', 3);
  await rateCategory('Taste', 4);

  expect(services.storage.writtenKeys).toEqual(['evaluations/e1']);
});

test('does not rate when a scroll cancels a touch on the slider', async () => {
  const { services } = await renderEditor();
  const [slider] = screen.UNSAFE_getAllByType(Slider);

  fireEvent(slider, 'slidingStart', 0);
  fireEvent(slider, 'slidingComplete', 0);

  expect(await readStoredRatings(services)).toEqual({});
});

test('rounds a native float to the step', async () => {
  const { services } = await renderEditor();

  await rateCategory('Taste', 1.17549435e-38);

  expect(await readStoredRatings(services)).toEqual({ c1: 0 });
});

describe('the Not rated toggle', () => {
  const pressToggle = (user) => user.press(screen.getByRole('checkbox', { name: 'Taste not rated' }));

  test('removes the rating', async () => {
    const { user, services } = await renderEditor({ participants: buildParticipants({ Alpha: [7, 4] }) });

    await pressToggle(user);

    expect(await readStoredRatings(services)).toEqual({ c2: 4 });
  });

  test('restores the previous rating when unchecked', async () => {
    const { user, services } = await renderEditor({ participants: buildParticipants({ Alpha: [7] }) });

    await pressToggle(user);
    await pressToggle(user);

    expect(await readStoredRatings(services)).toEqual({ c1: 7 });
  });

  test('rates 0 when unchecked without a previous rating', async () => {
    const { user, services } = await renderEditor();

    await pressToggle(user);

    expect(await readStoredRatings(services)).toEqual({ c1: 0 });
  });
});

test.each([
  ['increment', 7, 7.5],
  ['decrement', 7, 6.5],
  ['increment', 10, 10],
  ['decrement', null, 0],
])(
  'the accessibility action %s changes %p to %p and saves it',
  async (actionName, rating, expectedRating) => {
    const { services } = await renderEditor({ participants: buildParticipants({ Alpha: [rating] }) });

    sendAccessibilityAction('Taste', actionName);

    expect(await readStoredRatings(services)).toEqual({ c1: expectedRating });
  },
);

test('lists each category and value in the text alternative of the chart', async () => {
  await renderEditor({ participants: buildParticipants({ Alpha: [7, null, 0] }) });

  expect(
    screen.getByLabelText('Radar chart. Taste 7.0 out of 10, Value Not rated, Service 0.0 out of 10'),
  ).toBeVisible();
});

test.each([
  ['a selection haptic for a step within a tier', 7.5, 'playSelection'],
  ['a light impact for a step into another tier', 8, 'playLightImpact'],
])('plays %s', async (_, rating, methodName) => {
  const { services } = await renderEditor({ participants: buildParticipants({ Alpha: [7] }) });
  const playHaptic = jest.spyOn(services.haptics, methodName);

  dragSlider('Taste', rating);

  expect(playHaptic).toHaveBeenCalledTimes(1);
});

describe('the labeled chart collapses', () => {
  test.each([
    ['at a font scale of 2', { fontScale: 2 }],
    ['on a short screen', { width: 320, height: 568 }],
  ])('%s', async (_, window) => {
    setWindow(window);

    await renderEditor();

    expect(screen.UNSAFE_queryByType(RadarFrame)).toBeNull();
    expect(screen.getByLabelText(/^Radar chart/)).toBeVisible();
  });

  test('while the keyboard is open', async () => {
    await useKeyboardState.withImplementation(
      (selector) => selector({ isVisible: true }),
      async () => {
        await renderEditor();

        expect(screen.UNSAFE_queryByType(RadarFrame)).toBeNull();
      },
    );
  });
});
