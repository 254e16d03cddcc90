import type { ReactElement } from 'react';
import { AppText } from './AppText';

/** Nests in the text of a category name. The non-breaking spaces keep it beside the last word. */
export function WeightSuffix({ weight }: { weight: number }): ReactElement {
  return <AppText variant="caption" color="textSecondary">{`\u00A0\u00A0×${weight}`}</AppText>;
}
