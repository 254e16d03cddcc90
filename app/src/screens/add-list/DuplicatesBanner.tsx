import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { getText } from '../../translations/getText';
import type { PreviewRow } from './previewRows';

export function DuplicatesBanner({
  rows,
  onRemove,
}: {
  rows: PreviewRow[];
  onRemove: (rows: PreviewRow[]) => void;
}): ReactElement | null {
  const duplicateRows = rows.filter(({ warning }) => warning === 'existing' || warning === 'repeated');
  if (duplicateRows.length === 0) return null;
  return (
    <Banner
      icon="content-duplicate"
      message={getText('addList.duplicates', { count: duplicateRows.length })}
      action={{ label: getText('addList.removeDuplicates'), onPress: () => onRemove(duplicateRows) }}
    />
  );
}
