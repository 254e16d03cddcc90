import { rateCategory, renderEditor } from '@rankshape/dev/testing/editorDriver';
import { buildParticipants } from '@rankshape/dev/testing/factories';
import { readStoredRecords } from '@rankshape/dev/testing/renderApp';
import { getButton, getSegment } from '@rankshape/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';

const renderNewParticipant = (participants = []) => renderEditor({ participants, participantId: 'new' });

async function readStoredParticipants(services) {
  return (await readStoredRecords(services)).evaluations.e1.participants;
}

describe('a new participant', () => {
  test('opens with the name focused', async () => {
    await renderNewParticipant();

    expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  });

  test.each(['👩‍🚀 Crew', '寿司さいとう', 'مطعم الشرق'])(
    'is saved with the name %s as it is typed',
    async (name) => {
      const { user, services } = await renderNewParticipant();

      await user.paste(screen.getByLabelText('Name'), name);

      expect(await readStoredParticipants(services)).toEqual([{ id: 'new', name, note: '', ratings: {} }]);
    },
  );

  test('is not saved when left untouched', async () => {
    const { user } = await renderNewParticipant();

    await user.press(getButton('Done'));

    expect(screen.getByText('What are you rating?')).toBeVisible();
  });

  test('has its ratings stored before it has a name', async () => {
    const { services } = await renderNewParticipant();

    await rateCategory('Taste', 8);

    expect(await readStoredParticipants(services)).toMatchObject([{ name: 'Unnamed', ratings: { c1: 8 } }]);
  });

  test.each([
    ['Discard', 0],
    ['Keep editing', 1],
  ])(
    'with ratings but no name asks on leaving, and %s leaves %d stored',
    async (buttonName, expectedCount) => {
      const { user, services } = await renderNewParticipant();
      await rateCategory('Taste', 8);
      await user.press(getButton('Done'));

      await user.press(getButton(buttonName));

      expect(await readStoredParticipants(services)).toHaveLength(expectedCount);
    },
  );

  test('gets a hint for a duplicate name', async () => {
    const { user } = await renderNewParticipant(buildParticipants({ Alpha: [] }));

    await user.paste(screen.getByLabelText('Name'), 'alpha');

    expect(screen.getByText('Another participant has this name too.')).toBeVisible();
  });
});

test.each([
  ['Name', 60],
  ['Note', 300],
])('explains an overlong %s and keeps the typed text', async (label, maxLength) => {
  const { user } = await renderNewParticipant();

  await user.paste(screen.getByLabelText(label), 'x'.repeat(maxLength + 1));

  expect(screen.getByText(`That’s 1 character too long. The limit is ${maxLength}.`)).toBeVisible();
  expect(screen.getByLabelText(label)).toHaveDisplayValue('x'.repeat(maxLength + 1));
});

test('keeps the original name stored after the field is erased', async () => {
  const { user, services } = await renderEditor();
  await user.press(getButton('Edit name, Alpha'));

  await user.type(screen.getByLabelText('Name'), '{Backspace}'.repeat(5));

  expect(await readStoredParticipants(services)).toMatchObject([{ name: 'Alpha' }]);
});

test('keeps a confirmed rename stored after the field is erased again', async () => {
  const { user, services } = await renderEditor();
  await user.press(getButton('Edit name, Alpha'));
  await user.paste(screen.getByLabelText('Name'), 'Beta');
  await user.press(getButton('Edit name, Beta'));

  await user.clear(screen.getByLabelText('Name'));

  expect(await readStoredParticipants(services)).toMatchObject([{ name: 'Beta' }]);
});

test('saves a note as it is typed', async () => {
  const { user, services } = await renderEditor();

  await user.type(screen.getByLabelText('Note'), 'Busy', { skipBlur: true });

  expect(await readStoredParticipants(services)).toMatchObject([{ note: 'Busy' }]);
});

test('asks before leaving with an overlong note', async () => {
  const { user } = await renderEditor();
  await user.paste(screen.getByLabelText('Note'), 'x'.repeat(301));

  await user.press(getButton('Back'));

  expect(screen.getByText('Discard the change to the note?')).toBeVisible();
});

describe('Next participant', () => {
  test('opens the next one in the list', async () => {
    const { user } = await renderEditor({ participants: buildParticipants({ Alpha: [], Beta: [] }) });

    await user.press(getButton('Next participant'));

    expect(getButton('Edit name, Beta')).toBeVisible();
  });

  test('starts a new one after the last', async () => {
    const { user } = await renderEditor();

    await user.press(getButton('Next participant'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('asks for the name of a new one first', async () => {
    const { user } = await renderNewParticipant();

    await user.press(getButton('Next participant'));

    expect(screen.getByText('Enter a name.')).toBeVisible();
  });

  test('adds no screen to the stack', async () => {
    const { user } = await renderEditor({ participants: buildParticipants({ Alpha: [], Beta: [] }) });
    await user.press(getButton('Next participant'));

    await user.press(getButton('Done'));

    expect(getSegment('Participants')).toBeVisible();
  });
});

describe('Delete participant', () => {
  const participants = buildParticipants({ Alpha: [7], Beta: [] });

  test('removes it', async () => {
    const { user, services } = await renderEditor({ participants });

    await user.press(getButton('Delete participant'));

    expect(await readStoredParticipants(services)).toEqual([participants[1]]);
  });

  test('withdraws Undo when a new participant opens', async () => {
    const { user } = await renderEditor({ participants });
    await user.press(getButton('Delete participant'));

    await user.press(getButton('Add participant'));

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('is reverted by Undo, with its ratings and index', async () => {
    const { user, services } = await renderEditor({ participants });
    await user.press(getButton('Delete participant'));

    await user.press(getButton('Undo'));

    expect(await readStoredParticipants(services)).toEqual(participants);
  });
});
