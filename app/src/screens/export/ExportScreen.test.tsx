import { generateEvaluation } from '@rankshape/dev/scenarios/generatedData';
import { buildRecords, LONGEST_TEXT } from '@rankshape/dev/scenarios/sampleData';
import { setWindow } from '@rankshape/dev/testing/deviceEvents';
import { buildEvaluation, buildParticipants, buildRubric } from '@rankshape/dev/testing/factories';
import { advanceTime, renderApp } from '@rankshape/dev/testing/renderApp';
import { buildActiveShare, buildVote, buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import { createSharedServices } from '@rankshape/dev/testing/sharingServices';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CaptureLayer } from './CaptureLayer';
import { CardImage } from './card/CardImage';

const FRAME_MS = 17;
const THREE_PAGES = {
  sample: generateEvaluation({ participantCount: 80, categoryCount: 3 }),
  card: 'tierList',
};

function buildSample(valuesByName = { Alpha: [6, 6, 6], Beta: [9, 9, 9] }) {
  return {
    rubric: buildRubric(),
    evaluation: buildEvaluation({ participants: buildParticipants(valuesByName) }),
  };
}

/** The URI of each captured image is its file name. */
async function renderExport({ sample = buildSample(), voteCaches = [], ...params } = {}) {
  const { services } = await renderApp({
    records: { ...buildRecords(sample), voteCaches },
    routes: [{ name: 'Export', params: { evaluationId: sample.evaluation.id, ...params } }],
  });
  return {
    capturePng: jest
      .spyOn(services.imageCapture, 'capturePng')
      .mockImplementation(async (_, { fileName }) => fileName),
    requestAddPermission: jest.spyOn(services.photoLibrary, 'requestAddPermission'),
    saveImage: jest.spyOn(services.photoLibrary, 'saveImage'),
    shareImage: jest.spyOn(services.files, 'shareImage'),
    shareTextFile: jest.spyOn(services.files, 'shareTextFile'),
    openSettings: jest.spyOn(services.system, 'openSettings'),
  };
}

/** Each capture takes one frame. */
async function pressControl(name, { role = 'button', frameCount = 4 } = {}) {
  await fireEventAsync.press(screen.getByRole(role, { name }));
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) await advanceTime(FRAME_MS);
}

const getPreview = () => screen.getByRole('img', { name: /^Card preview/ });
const getCardNumbers = (spy) => spy.mock.calls.map(([uri]) => Number(uri.match(/card-(\d+)/)[1]));

describe('preview', () => {
  test('shows the title, the source, the ranking and the ratings of the leader', async () => {
    await renderExport();

    expect(getPreview()).toHaveAccessibleName(
      /Lunch spots\. CAFÉS · MY RATINGS\. Rank 1, Beta, 90\.0, tier S, Taste 9\.0 .* Rank 2, Alpha, 60\.0, tier C$/,
    );
  });

  test('switches to the tier list', async () => {
    await renderExport();

    await pressControl('Tier list', { role: /^(tab|button)$/ });

    expect(getPreview()).toHaveAccessibleName(/Tier S, 90\+: Beta\. Tier A, 80\+: Nothing in this tier/);
  });

  test('switches to the labeled results of the group', async () => {
    await renderExport({ voteCaches: [buildVoteCache()] });

    await pressControl('Group', { role: 'radio' });

    expect(getPreview()).toHaveAccessibleName(/GROUP, 2 VOTES\. Rank 1, Alpha, 80\.0, tier A, Taste 8\.0/);
  });

  test('includes the votes that arrived since the last sync', async () => {
    const services = createSharedServices();
    services.voting.addVote(buildActiveShare().shareId, buildVote('Latecomer', [[5]]));

    await renderApp({
      services,
      routes: [{ name: 'Export', params: { evaluationId: 'e1', source: 'group' } }],
    });

    expect(getPreview()).toHaveAccessibleName(/GROUP, 3 VOTES/);
  });

  test('offers no group without cached votes', async () => {
    await renderExport({ source: 'group' });

    expect(screen.queryByRole('radio', { name: 'Group' })).toBeNull();
    expect(getPreview()).toHaveAccessibleName(/MY RATINGS/);
  });

  test('says when fewer than five participants are rated', async () => {
    await renderExport();

    expect(screen.getByText('Only 2 participants are rated so far.')).toBeVisible();
  });

  test('offers no card when no participant is rated', async () => {
    await renderExport({ sample: buildSample({ Alpha: [] }) });

    expect(screen.getByText('Nothing to show yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Save card' })).toBeNull();
  });

  test.each(['topFive', 'tierList'])('exempts all text of the %s card from font scaling', async (card) => {
    await renderExport({ sample: LONGEST_TEXT, card });

    const texts = screen.UNSAFE_getByType(CardImage.type).findAllByType(Text);

    expect(new Set(texts.map((text) => text.props.allowFontScaling))).toEqual(new Set([false]));
  });
});

describe('Save card', () => {
  test('adds the image to the photo library and confirms', async () => {
    const { saveImage } = await renderExport();

    await pressControl('Save card');

    expect(saveImage.mock.calls).toEqual([['Lunch-spots-my-ratings-top-five.png']]);
    expect(screen.getByText('Card saved to your photos')).toBeOnTheScreen();
  });

  test('mounts the previewed card 1080 pixels wide at a pixel ratio of 2.625', async () => {
    setWindow({ scale: 2.625 });
    await renderExport();
    const previewedCard = screen.UNSAFE_getByType(CardImage.type).props.card;

    await pressControl('Save card', { frameCount: 0 });

    const { props } = screen.UNSAFE_getByType(CaptureLayer).findByType(CardImage.type);
    expect(props).toEqual({ card: previewedCard, width: 1080 / 2.625 });
  });

  test('ignores a second press while saving', async () => {
    const { requestAddPermission } = await renderExport();

    await pressControl('Save card', { frameCount: 0 });
    await pressControl('Save card');

    expect(requestAddPermission).toHaveBeenCalledTimes(1);
  });

  test('explains a denied permission and saves nothing', async () => {
    const { requestAddPermission, saveImage } = await renderExport();
    requestAddPermission.mockResolvedValue(false);

    await pressControl('Save card');

    expect(screen.getByText('Rankshape needs permission to add this card to your photos.')).toBeVisible();
    expect(saveImage).not.toHaveBeenCalled();
  });

  test('offers Open Settings after a denied permission', async () => {
    const { requestAddPermission, openSettings } = await renderExport();
    requestAddPermission.mockResolvedValue(false);
    await pressControl('Save card');

    await pressControl('Open Settings');

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('removes the explanation once permission is granted', async () => {
    const { requestAddPermission } = await renderExport();
    requestAddPermission.mockResolvedValueOnce(false);
    await pressControl('Save card');

    await pressControl('Save card');

    expect(screen.queryByText(/needs permission/)).toBeNull();
  });

  test.each(['capturePng', 'saveImage'])('reports a failure of %s', async (methodName) => {
    const spies = await renderExport();
    spies[methodName].mockRejectedValue(new Error('Disk full'));

    await pressControl('Save card');

    expect(screen.getByText(/^Couldn’t save to your photos/)).toBeVisible();
  });
});

describe('a tier list of three cards', () => {
  test('saves every card in order', async () => {
    const { saveImage } = await renderExport(THREE_PAGES);

    await pressControl('Save all');

    expect(getCardNumbers(saveImage)).toEqual([1, 2, 3]);
  });

  test('mounts only the preview and the card that is being captured', async () => {
    await renderExport(THREE_PAGES);

    await pressControl('Save all', { frameCount: 1 });

    const footnotes = screen.UNSAFE_getAllByType(CardImage.type).map((image) => image.props.card.footnote);
    expect(footnotes).toEqual(['Card 2 of 3', 'Card 1 of 3']);
  });

  test('retries from the card that failed', async () => {
    const { saveImage } = await renderExport(THREE_PAGES);
    saveImage.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('Save all');

    await pressControl('Retry');

    expect(getCardNumbers(saveImage)).toEqual([1, 2, 2, 3]);
  });

  test('says that saving stopped when the screen closes', async () => {
    await renderExport(THREE_PAGES);
    await pressControl('Save all', { frameCount: 1 });

    await pressControl('Close');

    expect(screen.getByText(/^Saving stopped/)).toBeOnTheScreen();
  });

  test('shares the card that is shown', async () => {
    const { shareImage } = await renderExport(THREE_PAGES);
    await pressControl('Next card');

    await pressControl('Share');

    expect(getCardNumbers(shareImage)).toEqual([2]);
  });
});

test('shares a card without asking for photo permission', async () => {
  const { shareImage, requestAddPermission } = await renderExport();

  await pressControl('Share');

  expect(shareImage).toHaveBeenCalledTimes(1);
  expect(requestAddPermission).not.toHaveBeenCalled();
});

test('shares the CSV file of the selected source', async () => {
  const { shareTextFile } = await renderExport({ voteCaches: [buildVoteCache()], source: 'group' });

  await pressControl(/^Export as CSV/);

  expect(shareTextFile).toHaveBeenCalledWith({
    name: 'Lunch-spots-group.csv',
    mimeType: 'text/csv',
    content: expect.stringContaining('1,Alpha,80,A,8,8,8'),
  });
});

test.each([
  ['shareImage', 'Share', /^Couldn’t share the card/],
  ['shareTextFile', /^Export as CSV/, /^Couldn’t export the file/],
])('reports a failure of %s', async (methodName, buttonName, expectedMessage) => {
  const spies = await renderExport();
  spies[methodName].mockRejectedValue(new Error('Disk full'));

  await pressControl(buttonName);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
