import { buildSharedPayload } from '@rankshape/dev/emulators/ballotFactories';
import { callFunction, createShare, extractPageData, getVoterUrl } from '@rankshape/dev/emulators/client';
import { VOTER_ORIGIN } from '@rankshape/dev/emulators/settings';

async function fetchPage(url, requestHeaders = {}) {
  const response = await fetch(url, { headers: requestHeaders });
  const { date, ...headers } = Object.fromEntries(response.headers);
  return { status: response.status, headers, body: await response.text() };
}

async function createShareAndCall(functionName) {
  const share = await createShare();
  await callFunction(functionName, share);
  return share;
}

describe('the page of an open share', () => {
  let share;
  let page;

  beforeAll(async () => {
    share = await createShare();
    page = await fetchPage(share.voterUrl);
  });

  test('inlines the ballot and no other field of the share', () => {
    expect(extractPageData(page.body)).toEqual({
      status: 'open',
      linkId: share.linkId,
      sharedPayload: buildSharedPayload(),
      isFull: false,
    });
  });

  test('does not contain the shareId', () => {
    expect(page.body).not.toContain(share.shareId);
  });

  test.each([
    ['cache-control', 'no-store'],
    ['referrer-policy', 'no-referrer'],
    ['x-robots-tag', 'noindex'],
    ['x-content-type-options', 'nosniff'],
    ['content-encoding', 'gzip'],
  ])('has the header %s: %s', (name, expectedValue) => {
    expect(page.headers[name]).toBe(expectedValue);
  });

  test('allows no source other than its own origin', () => {
    expect(page.headers['content-security-policy']).toMatch(/^default-src 'none'(; [a-z-]+ '(self|none)')+$/);
  });

  test('is uncompressed for a client that does not accept gzip', async () => {
    const { headers, body } = await fetchPage(share.voterUrl, { 'Accept-Encoding': 'identity' });

    expect(headers).not.toHaveProperty('content-encoding');
    expect(body).toBe(page.body);
  });

  test.each(['/', '?source=chat', '/?source=chat'])('is the same with the suffix %s', async (suffix) => {
    expect(await fetchPage(share.voterUrl + suffix)).toEqual(page);
  });

  test('references a script that is cached as immutable', async () => {
    const [scriptPath] = page.body.match(/\/assets\/[^"]+\.js/);

    expect(await fetchPage(VOTER_ORIGIN + scriptPath)).toMatchObject({
      status: 200,
      headers: { 'cache-control': 'public, max-age=31536000, immutable' },
    });
  });
});

describe('the page of a closed share', () => {
  let closedPage;

  beforeAll(async () => {
    closedPage = await fetchPage((await createShareAndCall('closeShare')).voterUrl);
  });

  test('inlines only the status', () => {
    expect(extractPageData(closedPage.body)).toEqual({ status: 'closed' });
  });

  test.each([
    ['a deleted share', async () => (await createShareAndCall('deleteShare')).linkId],
    ['an unknown linkId', () => 'A'.repeat(22)],
    ['a truncated linkId', () => 'abc'],
    ['an empty linkId', () => ''],
    ['a nested path', () => 'a/b'],
    ['a shareId used as a linkId', async () => (await createShare()).shareId],
  ])('is identical to the response for %s', async (_, getLinkId) => {
    expect(await fetchPage(getVoterUrl(await getLinkId()))).toEqual(closedPage);
  });
});
