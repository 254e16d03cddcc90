import { MAX_VOTE_COUNT } from '@rankshape/core';
import type { VNode } from 'preact';
import { Brand } from './components/Brand';
import { Icon, type IconName } from './components/Icon';
import { PageHeading } from './components/PageHeading';
import { formatMessage, messages } from './translations/messages';
import './StatusPage.css';

type PageStatus = keyof typeof messages.statusPages;

const STATUS_ICONS: Record<PageStatus, IconName> = {
  closed: 'lock',
  full: 'group',
  error: 'alert',
  noLink: 'link',
};

/** Replaces the ballot when the visitor cannot vote. */
export function StatusPage({ status }: { status: PageStatus }): VNode {
  const { title, body } = messages.statusPages[status];
  return (
    <div className="status-page">
      <header className="gradient">
        <Brand />
      </header>
      <main>
        <div className="card status-card">
          <span className="icon-tile">
            <Icon name={STATUS_ICONS[status]} />
          </span>
          <PageHeading text={title} />
          <p>{formatMessage(body, { maxVoteCount: MAX_VOTE_COUNT })}</p>
          {status === 'error' && (
            <button className="button button-primary" onClick={() => location.reload()}>
              {messages.actions.retry}
            </button>
          )}
        </div>
      </main>
    </div>
  );
}
