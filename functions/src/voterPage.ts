import { linkIdSchema, MAX_VOTE_COUNT, type VoterPageData } from '@rankshape/core';
import type { HttpsFunction, Request } from 'firebase-functions/https';
import { gzipSync } from 'node:zlib';
import { findShareByLinkId } from './documents';
import { logUnexpectedError } from './errors';
import { renderVoterPageHtml } from './voterPageHtml';

/** The contents of voter/dist/index.html, defined by build.ts. */
declare const VOTER_PAGE_TEMPLATE: string;

type Response = Parameters<HttpsFunction>[1];

const LINK_PATH_PATTERN = /^\/v\/([^/]+)\/?$/;

const HTTP_STATUSES: Record<VoterPageData['status'], number> = {
  open: 200,
  noLink: 200,
  closed: 200,
  error: 503,
};

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "img-src 'self'",
    "font-src 'self'",
    "connect-src 'self'",
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'Content-Type': 'text/html; charset=utf-8',
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

export async function loadPageData(requestPath: string): Promise<VoterPageData> {
  if (requestPath === '/') return { status: 'noLink' };
  const linkId = linkIdSchema.safeParse(LINK_PATH_PATTERN.exec(requestPath)?.[1]).data;
  if (!linkId) return { status: 'closed' };
  try {
    const share = (await findShareByLinkId(linkId))?.data();
    if (!share?.open) return { status: 'closed' };
    const { title, categories, participants, voteCount } = share;
    return {
      status: 'open',
      linkId,
      sharedPayload: { title, categories, participants },
      isFull: voteCount >= MAX_VOTE_COUNT,
    };
  } catch (error) {
    logUnexpectedError(error);
    return { status: 'error' };
  }
}

export async function sendVoterPage(request: Request, response: Response): Promise<void> {
  const pageData = await loadPageData(request.path);
  const html = renderVoterPageHtml(VOTER_PAGE_TEMPLATE, pageData);
  response.status(HTTP_STATUSES[pageData.status]).set(PAGE_HEADERS);
  // Hosting compresses static files only.
  if (request.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(gzipSync(html));
  else response.send(html);
}
