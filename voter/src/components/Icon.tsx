import type { VNode } from 'preact';

const CIRCLE_PATH = 'M3 12a9 9 0 1 0 18 0a9 9 0 1 0-18 0';

/** Stroked paths on a 24 × 24 grid. */
const ICON_PATHS = {
  alert: `${CIRCLE_PATH}M12 7.5v5M12 16v.2`,
  check: 'M5 12.5l4.5 4.5L19 7.5',
  group: 'M6 8a3 3 0 1 0 6 0a3 3 0 1 0-6 0M3 19c0-6 12-6 12 0M16 5a3 3 0 0 1 0 6M18 15q3 1 3 4',
  info: `${CIRCLE_PATH}M12 16.5v-5M12 8v-.2`,
  link: 'M9 7H7a5 5 0 0 0 0 10h2M15 7h2a5 5 0 0 1 0 10h-2M8 12h8',
  lock: 'M7 10h10q2 0 2 2v7q0 2-2 2H7q-2 0-2-2v-7q0-2 2-2M8 10V7a4 4 0 0 1 8 0v3M12 14.5v2',
};

export type IconName = keyof typeof ICON_PATHS;

export function Icon({ name }: { name: IconName }): VNode {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={ICON_PATHS[name]} />
    </svg>
  );
}
