import type { ReactElement } from 'react';
import type { LeaveGuard } from '../navigation/useLeaveGuard';
import { getText } from '../translations/getText';
import { ConfirmDialog } from './ConfirmDialog';

/** Renders nothing until `leaveGuard` intercepts an attempt to leave. */
export function DiscardChangesDialog({ leaveGuard }: { leaveGuard: LeaveGuard }): ReactElement | null {
  if (!leaveGuard.isConfirming) return null;
  return (
    <ConfirmDialog
      icon="pencil-off-outline"
      title={getText('discard.title')}
      message={getText('discard.message')}
      confirmLabel={getText('discard.confirm')}
      cancelLabel={getText('discard.cancel')}
      onConfirm={leaveGuard.confirmLeave}
      onCancel={leaveGuard.cancelLeave}
    />
  );
}
