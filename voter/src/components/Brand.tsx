import { buildBrandMarkPaths } from '@rankshape/core';
import type { VNode } from 'preact';
import { messages } from '../translations/messages';

const MARK_PATHS = buildBrandMarkPaths(10.5);

export function Brand(): VNode {
  return (
    <p className="brand">
      <svg viewBox="-12 -12 24 24" width="24" height="24" aria-hidden="true">
        <path d={MARK_PATHS.outline} fill="none" stroke="var(--text-secondary)" />
        <path d={MARK_PATHS.polygon} fill="var(--accent)" />
      </svg>
      {messages.appName}
    </p>
  );
}
