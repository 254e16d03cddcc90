import './styles/theme.css';
import './styles/base.css';
import './styles/controls.css';
import type { VoterPageData } from '@rankshape/core';
import { render, type VNode } from 'preact';
import { Ballot } from './Ballot';
import { StatusPage } from './StatusPage';
import { messages } from './translations/messages';

/** Returns the data that `renderVoterPage` inlines, or null at the site root, which has no link. */
function readPageData(): VoterPageData | null {
  const json = document.getElementById('page-data')?.textContent;
  return json ? JSON.parse(json) : null;
}

function App({ pageData }: { pageData: VoterPageData | null }): VNode {
  if (pageData === null) return <StatusPage status="noLink" />;
  if (pageData.status !== 'open') return <StatusPage status={pageData.status} />;
  return <Ballot linkId={pageData.linkId} payload={pageData.sharedPayload} isFull={pageData.isFull} />;
}

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html must contain an element with id "root"');

document.title ||= messages.appName;
render(<App pageData={readPageData()} />, rootElement);
