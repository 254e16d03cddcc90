import type { VNode } from 'preact';
import { Icon } from './Icon';
import { NamedMessage } from './NamedMessage';
import './Notice.css';

interface NoticeProps {
  severity: 'info' | 'warning';
  message: { title: string; body: string };
  /** The value of `%{name}` in `message`. */
  name?: string;
}

export function Notice({ severity, message, name }: NoticeProps): VNode {
  return (
    <div className={`notice notice-${severity}`}>
      <Icon name={severity === 'info' ? 'info' : 'alert'} />
      <div>
        <strong>
          <NamedMessage template={message.title} name={name} />
        </strong>
        <p>
          <NamedMessage template={message.body} name={name} />
        </p>
      </div>
    </div>
  );
}
