import { findStarter } from '@rankshape/core';
import type { IconName } from './Icon';

/** A starter and its copies have the starter's icon. A test checks those names against the icon font. */
export function getRubricIcon({ starterKey }: { starterKey: string | null }): IconName {
  return (findStarter(starterKey)?.icon as IconName | undefined) ?? 'tune-variant';
}
