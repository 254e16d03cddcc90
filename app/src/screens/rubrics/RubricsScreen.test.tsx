import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { STARTERS } from '@rankshape/core';
import { buildRecords, FLATS } from '@rankshape/dev/scenarios/sampleData';
import { buildEvaluation, buildRubric } from '@rankshape/dev/testing/factories';
import { readStoredRecords, renderApp, restartApp } from '@rankshape/dev/testing/renderApp';
import { pressButtons, setFieldText } from '@rankshape/dev/testing/screenActions';
import { screen, within } from '@testing-library/react-native';

const ROUTES = [{ name: 'Tabs', params: { screen: 'Rubrics' } }];

function renderRubrics(records = {}) {
  return renderApp({ records, routes: ROUTES });
}

test('the icon font has the icon of every starter', () => {
  expect(STARTERS.filter(({ icon }) => !(icon in MaterialCommunityIcons.glyphMap))).toEqual([]);
});

test('a fresh install lists no user rubric and every starter', async () => {
  await renderRubrics();

  expect(screen.getByText('No rubrics yet')).toBeVisible();
  for (const { name } of STARTERS) expect(screen.getByText(name)).toBeVisible();
});

test('a fresh install marks no starter as New', async () => {
  await renderRubrics();

  expect(screen.queryByText('New')).toBeNull();
});

test('the row of a starter copy names its evaluation', async () => {
  await renderRubrics(buildRecords(FLATS));

  expect(screen.getByText('6 categories · used by Our next flat')).toBeVisible();
});

test('renders only the visible rows of 200 rubrics', async () => {
  await renderRubrics({
    rubrics: Array.from({ length: 200 }, (_, index) => buildRubric({ id: `r${index}` })),
  });

  await pressButtons('Show all 200 rubrics');

  const rowCount = screen.getAllByText('Cafés').length;
  expect(rowCount).toBeGreaterThan(6);
  expect(rowCount).toBeLessThan(30);
});

test('renaming a category of a starter copy leaves the starter unchanged', async () => {
  const { services } = await renderRubrics();
  await pressButtons(/^Films, Story/);
  await pressButtons('Use');
  await setFieldText('Title', 'Festival');
  await pressButtons('Create evaluation');
  await pressButtons('Edit evaluation');
  await pressButtons(/^Edit rubric/);

  await setFieldText('Category 1 name', 'Plot');
  await pressButtons('Save rubric');
  await pressButtons('Apply to 1 evaluation');
  await restartApp(services, ROUTES);

  expect(Object.values((await readStoredRecords(services)).rubrics)[0].categories[0].name).toBe('Plot');
  expect(screen.getByLabelText(/^Films, Story, Lasting impact/)).toBeVisible();
});

test('Duplicate to customize adds a numbered copy of the starter', async () => {
  await renderRubrics();

  await pressButtons(/^Films, Story/);
  await pressButtons('Duplicate to customize');
  await pressButtons('Save rubric');

  expect(screen.getByLabelText('Films (2), 6 categories, not used yet')).toBeVisible();
});

test('Duplicate adds a numbered copy beside the original', async () => {
  await renderRubrics({ rubrics: [buildRubric()] });

  await pressButtons('Options for Cafés');
  await pressButtons('Duplicate');
  await pressButtons('Save rubric');

  expect(screen.getByText('Cafés')).toBeVisible();
  expect(screen.getByText('Cafés (2)')).toBeVisible();
});

describe('Delete', () => {
  async function requestDeletion(evaluations) {
    const { services } = await renderRubrics({ rubrics: [buildRubric()], evaluations });
    await pressButtons('Options for Cafés');
    await pressButtons('Delete');
    return services;
  }

  test('removes an unused rubric after a confirmation', async () => {
    const services = await requestDeletion([]);

    await pressButtons('Delete');

    expect((await readStoredRecords(services)).rubrics).toEqual({});
  });

  test('is blocked for a rubric in use, and names the evaluation', async () => {
    await requestDeletion([buildEvaluation()]);

    expect(screen.getByText('This rubric is in use')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Lunch spots, 0 participants' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('is blocked while an evaluation is unreadable, and says why', async () => {
    await requestDeletion([buildEvaluation({ title: '' })]);

    expect(screen.getByText(/^An evaluation on this phone is damaged/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });
});

describe('an app update that adds one starter and changes another', () => {
  const releasedStarters = [...STARTERS];
  const categories = ['Crust', 'Sauce', 'Cheese'].map((name) => ({ name, weight: 3 }));

  afterEach(() => STARTERS.splice(0, STARTERS.length, ...releasedStarters));

  async function installUpdate() {
    const { services } = await renderRubrics(buildRecords(FLATS));
    const changedIndex = STARTERS.findIndex(({ starterKey }) => starterKey === FLATS.rubric.starterKey);
    STARTERS[changedIndex] = { ...STARTERS[changedIndex], categories };
    STARTERS.push({ starterKey: 'pizza', name: 'Pizza', icon: 'pizza', categories });
    return restartApp(services, ROUTES);
  }

  test('marks only the added starter as New', async () => {
    await installUpdate();

    expect(screen.getAllByText('New')).toHaveLength(1);
    expect(within(screen.getByLabelText(/^Pizza/)).getByText('New')).toBeVisible();
  });

  test('removes the New badge permanently once the starter is opened', async () => {
    const { services } = await installUpdate();

    await pressButtons(/^Pizza/);
    await restartApp(services, ROUTES);

    expect(screen.getByLabelText('Pizza, Crust, Sauce, Cheese')).toBeVisible();
  });

  test('shows the changed starter without overwriting its local copy', async () => {
    const { services } = await installUpdate();

    expect(screen.getByLabelText('Next home, Crust, Sauce, Cheese')).toBeVisible();
    expect(Object.values((await readStoredRecords(services)).rubrics)).toEqual([FLATS.rubric]);
  });
});
