import { I18n } from 'i18n-js';
import en from './en.json';

/** The dot-separated paths of the strings and plural groups in `Tree`. */
type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { other: string }
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = KeyPath<typeof en>;

const numberFormat = new Intl.NumberFormat('en');
const i18n = new I18n({ en });

// The default implementation substitutes one placeholder at a time, so it expands "%{count}" inside a user's text.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => {
    const value: unknown = values[name];
    return typeof value === 'number' ? numberFormat.format(value) : String(value);
  });

/** Returns the user-facing text at `key`. `values.count` selects the plural form. */
export function getText(key: TextKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
