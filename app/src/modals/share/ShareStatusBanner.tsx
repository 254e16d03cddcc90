import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '../../components/Banner';
import { useIsNarrowLayout } from '../../hooks/layoutHooks';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useShowSnackbar } from '../SnackbarHost';
import { deleteSharedCopy, updateSharedCopy } from '../../sharing/shareActions';
import { isShareOutdated } from '../../sharing/sharedPayload';
import { describeFailure } from '../../sharing/sharingDescriptions';
import type { ActiveShare } from '../../storage/shareRecord';
import { useEvaluation, useRuntime } from '../../store/hooks';
import { SCREEN_PADDING } from '../../theme';
import { getText } from '../../translations/getText';

/** The window height, divided by the font scale, below which a pinned banner would hide the list. */
const MIN_PINNED_HEIGHT = 400;

interface ShareStatusBannerProps {
  share: ActiveShare;
  /** Whether it sits between the header and a list, instead of scrolling with the list. */
  isPinned?: boolean;
}

/** Offers to unlink a share that is gone, or to update one that differs from its evaluation. */
export function ShareStatusBanner({ share, isPinned = false }: ShareStatusBannerProps): ReactElement | null {
  const { evaluationId } = share;
  const runtime = useRuntime();
  const source = useEvaluation(evaluationId);
  const { height, fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowLayout();
  const showSnackbar = useShowSnackbar();
  const [updateCopy, isUpdating] = useAsyncAction(async () => {
    const outcome = await updateSharedCopy(runtime, evaluationId);
    showSnackbar({ message: outcome === 'ok' ? getText('sharing.updated') : describeFailure(outcome) });
  });

  if (isPinned && height / fontScale < MIN_PINNED_HEIGHT) return null;
  if (share.isGone) {
    return (
      <Banner
        icon="link-variant-off"
        message={describeFailure('gone')}
        action={{
          label: getText('sharing.unlink'),
          onPress: () => void deleteSharedCopy(runtime, evaluationId, { shouldKeepVotes: true }),
        }}
        style={isPinned && styles.pinned}
      />
    );
  }
  if (!isShareOutdated(share, source)) return null;
  return (
    <Banner
      icon="update"
      message={getText('sharing.outdated')}
      action={{
        label: getText(isNarrow ? 'sharing.updateShort' : 'sharing.update'),
        onPress: updateCopy,
        isLoading: isUpdating,
      }}
      style={isPinned && styles.pinned}
    />
  );
}

const styles = StyleSheet.create({ pinned: { marginHorizontal: SCREEN_PADDING, marginTop: 12 } });
