import { buildSharedPayload } from '@rankshape/dev/emulators/ballotFactories';
import { extractPageData } from '@rankshape/dev/emulators/client';
import { renderVoterPageHtml } from './voterPageHtml';

const TEMPLATE = '<head><!--page-metadata--></head><body><!--page-data--></body>';

function buildPageData(title) {
  return {
    status: 'open',
    linkId: 'A'.repeat(22),
    sharedPayload: buildSharedPayload({ title }),
    isFull: false,
  };
}

test('puts the title in the link preview', () => {
  const html = renderVoterPageHtml(TEMPLATE, buildPageData('Lunch spots'));

  expect(html).toContain('<title>Lunch spots · Rankshape</title>');
  expect(html).toContain('<meta property="og:title" content="Lunch spots">');
});

test('escapes markup and quotes in the metadata', () => {
  const html = renderVoterPageHtml(TEMPLATE, buildPageData(`"'<b>&`));

  expect(html).toContain('<title>&#34;&#39;&#60;b&#62;&#38; · ');
  expect(html).toContain('content="&#34;&#39;&#60;b&#62;&#38;"');
});

test.each([
  '</script><b>',
  '<!--<script>',
  '<!--page-data-->',
  "$& $` $' $$",
  '"a" \\u003c',
  '🍕 שלום مرحبا',
])('keeps %s intact in the page data', (title) => {
  const pageData = buildPageData(title);

  expect(extractPageData(renderVoterPageHtml(TEMPLATE, pageData))).toEqual(pageData);
});
