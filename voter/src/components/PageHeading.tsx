import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';

/** A heading with more characters is set in a smaller size. */
const MAX_SHORT_TEXT_LENGTH = 28;

/** Takes focus on mount, so that a screen reader announces the new step and Tab starts from its top. */
export function PageHeading({ text }: { text: string }): VNode {
  const headingRef = useRef<HTMLHeadingElement>(null);
  useLayoutEffect(() => headingRef.current?.focus({ preventScroll: true }), []);
  return (
    <h1
      ref={headingRef}
      tabIndex={-1}
      className={text.length > MAX_SHORT_TEXT_LENGTH ? 'long-heading' : undefined}
    >
      <bdi>{text}</bdi>
    </h1>
  );
}
