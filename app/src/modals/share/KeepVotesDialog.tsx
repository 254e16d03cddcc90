import type { ReactElement, ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import type { ButtonProps } from '../../components/Button';
import { isConnectionFailure, type SharingOutcome } from '../../sharing/sendRequest';
import { getText } from '../../translations/getText';
import { ConfirmDialog } from '../ConfirmDialog';
import { Dialog } from '../Dialog';
import { FailureBanner } from './FailureBanner';
import { useSharingAction } from './useSharingAction';

interface KeepVotesDialogProps {
  title: string;
  message: string;
  /** Replaces `message` when the final votes cannot be downloaded. */
  cachedVotesMessage: string;
  canKeepVotes?: boolean;
  storeVotes: () => Promise<SharingOutcome>;
  onConfirm: (options: { shouldKeepVotes: boolean }) => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Confirms the deletion of shared copies, and stores their final votes first if the user keeps them. */
export function KeepVotesDialog({
  title,
  message,
  cachedVotesMessage,
  canKeepVotes = true,
  storeVotes,
  onConfirm,
  onCancel,
  children,
}: KeepVotesDialogProps): ReactElement {
  const [keepVotes, isStoringVotes, outcome] = useSharingAction(async () => {
    const storeOutcome = await storeVotes();
    if (storeOutcome === 'ok') onConfirm({ shouldKeepVotes: true });
    return storeOutcome;
  });

  // Storing the final votes begins by closing voting.
  const failureNotice = outcome && outcome !== 'ok' && (
    <>
      <FailureBanner outcome={outcome} />
      {outcome !== 'offline' && (
        <AppText variant="caption" color="textSecondary">
          {getText('deleteSharedCopy.closedNotice')}
        </AppText>
      )}
    </>
  );

  if (outcome && isConnectionFailure(outcome)) {
    return (
      <ConfirmDialog
        isFollowUp
        icon="wifi-off"
        title={getText('deleteSharedCopy.cachedTitle')}
        message={cachedVotesMessage}
        confirmLabel={getText('deleteSharedCopy.deleteAnyway')}
        onConfirm={() => onConfirm({ shouldKeepVotes: true })}
        onCancel={onCancel}
      >
        {failureNotice}
      </ConfirmDialog>
    );
  }

  const keepButton: ButtonProps = {
    label: getText('deleteSharedCopy.keepVotes'),
    onPress: keepVotes,
    isLoading: isStoringVotes,
  };
  const otherButtons: ButtonProps[] = [
    {
      label: getText('deleteSharedCopy.discardVotes'),
      variant: 'dangerSecondary',
      onPress: () => onConfirm({ shouldKeepVotes: false }),
      isDisabled: isStoringVotes,
    },
    { label: getText('common.cancel'), variant: 'secondary', onPress: onCancel, isDisabled: isStoringVotes },
  ];
  return (
    <Dialog
      icon="link-variant-off"
      tone="danger"
      title={title}
      message={message}
      onDismiss={() => {
        if (!isStoringVotes) onCancel();
      }}
      buttons={canKeepVotes ? [keepButton, ...otherButtons] : otherButtons}
    >
      {failureNotice}
      {children}
    </Dialog>
  );
}
