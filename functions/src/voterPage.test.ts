import { findShareByLinkId } from './documents';
import { loadPageData } from './voterPage';

jest.mock('firebase-functions/logger');
jest.mock('./documents', () => ({ findShareByLinkId: jest.fn() }));

test('reports an error, not a closed share, when the Firestore read fails', async () => {
  findShareByLinkId.mockRejectedValue(new Error('Unavailable'));

  expect(await loadPageData(`/v/${'A'.repeat(22)}`)).toEqual({ status: 'error' });
});

test('reports no link for the site root', async () => {
  expect(await loadPageData('/')).toEqual({ status: 'noLink' });
});
