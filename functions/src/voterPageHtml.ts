import type { VoterPageData } from '@rankshape/core';

const SITE_NAME = 'Rankshape';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function getPreviewText(pageData: VoterPageData): { title: string; description: string } {
  switch (pageData.status) {
    case 'open':
      return {
        title: pageData.sharedPayload.title,
        description: 'Add your ratings. No app or account needed.',
      };
    case 'noLink':
      return { title: 'Open your link to vote', description: 'Rate anything, and decide together.' };
    case 'closed':
      return { title: 'Voting is closed', description: 'This link no longer takes votes.' };
    case 'error':
      return { title: 'Something went wrong', description: "Couldn't reach the voting service, try again." };
  }
}

function renderMetadata(pageData: VoterPageData): string {
  const { title, description } = getPreviewText(pageData);
  const openGraphTags = Object.entries({ type: 'website', site_name: SITE_NAME, title, description }).map(
    ([property, content]) => `<meta property="og:${property}" content="${escapeHtml(content)}">`,
  );
  return `<title>${escapeHtml(title)} · ${SITE_NAME}</title>${openGraphTags.join('')}`;
}

function renderDataElement(pageData: VoterPageData): string {
  // Without "<", user text can neither end the script element nor open a comment.
  const json = JSON.stringify(pageData).replaceAll('<', '\\u003c');
  return `<script type="application/json" id="page-data">${json}</script>`;
}

export function renderVoterPageHtml(template: string, pageData: VoterPageData): string {
  // A replacement string, unlike a function, would expand "$&" in user text.
  return template
    .replace('<!--page-metadata-->', () => renderMetadata(pageData))
    .replace('<!--page-data-->', () => renderDataElement(pageData));
}
