import { rateCategory, renderEditor } from '@rankshape/dev/testing/editorDriver';
import { readStoredRecords, renderApp, restartApp } from '@rankshape/dev/testing/renderApp';
import { getSegment } from '@rankshape/dev/testing/screenActions';
import { createTestServices } from '@rankshape/dev/testing/testServices';
import { screen } from '@testing-library/react-native';
import * as TiersSegmentModule from './screens/evaluation-detail/tiers/TiersSegment';

const WRITE_FAILURE_MESSAGE = /latest changes aren’t saved yet/;

async function rateWithFailingStorage() {
  const app = await renderEditor();
  app.services.storage.remainingWriteCount = 0;
  await rateCategory('Taste', 8);
  return app;
}

test('shows a rating again after a restart', async () => {
  const { services } = await renderEditor();
  await rateCategory('Taste', 8);

  await restartApp(services);

  expect(screen.getByLabelText(/^Lunch spots.*Alpha, 80.0, tier A/)).toBeVisible();
});

test('reports a failed write', async () => {
  await rateWithFailingStorage();

  expect(screen.getByText(WRITE_FAILURE_MESSAGE)).toBeVisible();
});

test('Retry stores the change of a failed write', async () => {
  const { user, services } = await rateWithFailingStorage();
  services.storage.remainingWriteCount = Infinity;

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect((await readStoredRecords(services)).evaluations.e1.participants[0].ratings).toEqual({ c1: 8 });
  expect(screen.queryByText(WRITE_FAILURE_MESSAGE)).toBeNull();
});

test.each([
  ['a corrupt record', '{', /1 saved item is damaged/],
  ['a record from a newer version', '{"schemaVersion":2}', /1 saved item comes from a newer Rankshape/],
])('reports %s', async (_, value, expectedMessage) => {
  const services = createTestServices();
  services.storage.values.set('evaluations/e1', value);

  await renderApp({ services });

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

describe('Try again', () => {
  let consoleError;
  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => consoleError.mockRestore());

  test('repeats a failed launch', async () => {
    const services = createTestServices();
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('Database is locked'));
    const { user } = await renderApp({ services });

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByText('No evaluations yet')).toBeVisible();
  });

  test('recovers from a render error with unsaved changes intact', async () => {
    const { user } = await rateWithFailingStorage();
    jest.spyOn(TiersSegmentModule, 'TiersSegment').mockImplementation(() => {
      throw new Error('Render failed');
    });
    await user.press(screen.getByRole('button', { name: 'Done' }));
    await user.press(getSegment('Tiers'));

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByLabelText('80.0, tier A')).toBeVisible();
  });
});
