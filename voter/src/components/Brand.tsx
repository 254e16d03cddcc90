import type { VNode } from 'preact';
import { messages } from '../translations/messages';

export function Brand(): VNode {
  return (
    <p className="brand">
      <svg viewBox="0 0 24 24" width="24" height="24" aria-hidden="true">
        <path d="M12 2l8.7 5v10L12 22l-8.7-5V7z" fill="none" stroke="var(--text-secondary)" />
        <path d="M12 5.5l3.5 4.5 2.5 5.5-6 2-5-2.6 1.8-4.8z" fill="var(--accent)" />
      </svg>
      {messages.appName}
    </p>
  );
}
