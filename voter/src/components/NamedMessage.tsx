import type { VNode } from 'preact';

/** Renders `template` with `%{name}` isolated, so that a right-to-left name cannot reorder the sentence. */
export function NamedMessage({ template, name }: { template: string; name?: string }): VNode {
  const [prefix, suffix] = template.split('%{name}');
  return (
    <>
      {prefix}
      {suffix !== undefined && <bdi>{name}</bdi>}
      {suffix}
    </>
  );
}
