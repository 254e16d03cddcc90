import { renderDetail } from '@rankshape/dev/testing/detailDriver';
import { buildRubric } from '@rankshape/dev/testing/factories';
import { readStoredRecords, renderApp } from '@rankshape/dev/testing/renderApp';
import { getButton } from '@rankshape/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';

describe('New evaluation', () => {
  async function submitNewEvaluation({ title, rubricName }) {
    const { user, services } = await renderApp({
      records: { rubrics: [buildRubric()] },
      routes: [{ name: 'NewEvaluation', params: {} }],
    });
    await user.paste(screen.getByLabelText('Title'), title);
    if (rubricName) await user.press(screen.getByRole('radio', { name: rubricName }));
    await user.press(getButton('Create evaluation'));
    const { evaluations, rubrics } = await readStoredRecords(services);
    return { evaluation: Object.values(evaluations)[0], rubrics };
  }

  test('opens the detail after saving', async () => {
    await submitNewEvaluation({ title: 'Dinner', rubricName: /^Restaurants/ });

    expect(screen.getByText('What are you rating?')).toBeVisible();
  });

  test('copies the chosen starter', async () => {
    const { evaluation, rubrics } = await submitNewEvaluation({
      title: 'Dinner',
      rubricName: /^Restaurants/,
    });

    expect(rubrics[evaluation.rubricId]).toMatchObject({ name: 'Restaurants', starterKey: 'restaurants' });
  });

  test('uses the chosen user rubric without copying it', async () => {
    const { evaluation } = await submitNewEvaluation({ title: 'Dinner', rubricName: /^Cafés/ });

    expect(evaluation.rubricId).toBe('r1');
  });

  test('stores the title trimmed and normalized', async () => {
    const { evaluation } = await submitNewEvaluation({ title: ' Cafe\u0301 ', rubricName: /^Cafés/ });

    expect(evaluation.title).toBe('Caf\u00E9');
  });

  test.each([
    ['a blank title', '  ', /^Cafés/, 'Enter a title.'],
    ['an overlong title', 'x'.repeat(82), /^Cafés/, 'That’s 2 characters too long. The limit is 80.'],
    ['a missing rubric', 'Dinner', null, 'Choose a rubric or a starter.'],
  ])('explains %s and keeps the typed text', async (_, title, rubricName, expectedMessage) => {
    await submitNewEvaluation({ title, rubricName });

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByLabelText('Title').props.value).toBe(title);
  });

  test('preselects the starter of a shortcut', async () => {
    const { user } = await renderApp();

    await user.press(getButton('Films'));

    expect(screen.getByRole('radio', { name: /^Films/ })).toBeChecked();
  });
});

describe('Edit evaluation', () => {
  async function editNote(note) {
    const app = await renderDetail([]);
    await app.user.press(getButton('Edit evaluation'));
    await app.user.paste(screen.getByLabelText('Note'), note);
    return app;
  }

  test('shows a saved note in the detail', async () => {
    const { user } = await editNote('Within walking distance');

    await user.press(getButton('Save changes'));

    expect(screen.getByText('Within walking distance')).toBeVisible();
  });

  test('does not save an overlong note', async () => {
    const { user, services } = await editNote('x'.repeat(501));

    await user.press(getButton('Save changes'));

    expect(screen.getByText('That’s 1 character too long. The limit is 500.')).toBeVisible();
    expect((await readStoredRecords(services)).evaluations.e1.note).toBe('');
  });

  test('keeps the text when the user declines to discard it', async () => {
    const { user } = await editNote('Draft');

    await user.press(getButton('Close'));
    await user.press(getButton('Keep editing'));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
  });

  test('returns to the list after deleting the evaluation', async () => {
    const { user } = await editNote('Draft');

    await user.press(getButton('Delete evaluation'));
    await user.press(getButton('Delete'));

    expect(screen.getByText('No evaluations yet')).toBeVisible();
  });
});
