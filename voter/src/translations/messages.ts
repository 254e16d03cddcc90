export { default as messages } from './en.json';

/** Replaces each `%{key}` in `template` with `parameters[key]`. Values are inserted literally. */
export function formatMessage(template: string, parameters: Record<string, string | number>): string {
  return template.replace(/%\{(\w+)\}/g, (placeholder, key: string) =>
    String(parameters[key] ?? placeholder),
  );
}

export function formatCount(templates: { one: string; other: string }, count: number): string {
  return formatMessage(count === 1 ? templates.one : templates.other, { count });
}
