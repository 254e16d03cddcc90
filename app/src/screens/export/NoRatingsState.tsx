import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RadarIllustration } from '../../components/radar/RadarIllustration';
import type { ResultSource } from '../../export/exportResults';
import { useIsCompactLayout } from '../../hooks/layoutHooks';
import { getText } from '../../translations/getText';

export function NoRatingsState({
  source,
  onClose,
}: {
  source: ResultSource;
  onClose: () => void;
}): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <EmptyState
      illustration={<RadarIllustration size={isCompact ? 96 : 140} />}
      title={getText(`export.empty.${source}.title`)}
      message={getText(`export.empty.${source}.message`)}
    >
      <Button label={getText('export.empty.action')} onPress={onClose} />
    </EmptyState>
  );
}
