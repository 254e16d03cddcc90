import './styles/theme.css';
import './styles/base.css';
import './styles/controls.css';
import type { VoterPageData } from '@rankshape/core';
import { render, type VNode } from 'preact';
import { Ballot } from './Ballot';
import { StatusPage } from './StatusPage';
import { messages } from './translations/messages';

/** Returns the data that `renderVoterPage` inlines. The unfilled template has none. */
function readPageData(): VoterPageData {
  const json = document.getElementById('page-data')?.textContent;
  return json ? JSON.parse(json) : { status: 'noLink' };
}

function App({ pageData }: { pageData: VoterPageData }): VNode {
  if (pageData.status !== 'open') return <StatusPage status={pageData.status} />;
  return <Ballot linkId={pageData.linkId} payload={pageData.sharedPayload} isFull={pageData.isFull} />;
}

const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html must contain an element with id "root"');

document.title ||= messages.appName;
render(<App pageData={readPageData()} />, rootElement);
