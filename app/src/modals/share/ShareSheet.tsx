import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { deleteSharedCopy } from '../../sharing/shareActions';
import { useActiveShare } from '../../sharing/useActiveShare';
import { useRuntime } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { Sheet } from '../Sheet';
import { CreateLinkSheet, type ShareSheetProps } from './CreateLinkSheet';
import { ManageLinkSheet } from './ManageLinkSheet';

/** Shows the sheet for the evaluation's current sharing state. */
export function ShareSheet({ evaluationId, onDismiss }: ShareSheetProps): ReactElement {
  const runtime = useRuntime();
  const share = useActiveShare(evaluationId);
  if (!share) return <CreateLinkSheet evaluationId={evaluationId} onDismiss={onDismiss} />;
  if (!share.isGone) return <ManageLinkSheet share={share} onDismiss={onDismiss} />;
  return (
    <Sheet title={getText('shareSheet.titles.gone')} onDismiss={onDismiss}>
      <AppText color="textSecondary">{getText('shareSheet.goneMessage')}</AppText>
      <Button
        icon="link-variant-off"
        label={getText('sharing.unlink')}
        onPress={() => void deleteSharedCopy(runtime, evaluationId, { shouldKeepVotes: true })}
      />
    </Sheet>
  );
}
