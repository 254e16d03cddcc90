import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useIsNarrowLayout } from '../../../hooks/layoutHooks';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShowSnackbar } from '../../../modals/SnackbarHost';
import { deleteSharedCopy, updateSharedCopy } from '../../../sharing/shareActions';
import { isShareOutdated } from '../../../sharing/sharedPayload';
import { describeFailure } from '../../../sharing/sharingDescriptions';
import type { ActiveShare } from '../../../storage/shareRecord';
import { useEvaluation, useRuntime } from '../../../store/hooks';
import { SCREEN_PADDING } from '../../../theme';
import { getText } from '../../../translations/getText';

/** The window height, divided by the font scale, below which a banner and a footer would hide the list. */
const MIN_HEIGHT_WITH_FOOTER = 400;

interface ShareStatusBannerProps {
  share: ActiveShare;
  /** Whether the segment below has a pinned footer. */
  hasFooter: boolean;
}

/** Offers to unlink a share that is gone, or to update one that differs from its evaluation. */
export function ShareStatusBanner({ share, hasFooter }: ShareStatusBannerProps): ReactElement | null {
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

  if (hasFooter && height / fontScale < MIN_HEIGHT_WITH_FOOTER) return null;
  if (share.isGone) {
    return (
      <Banner
        icon="link-variant-off"
        message={describeFailure('gone')}
        action={{
          label: getText('sharing.unlink'),
          onPress: () => void deleteSharedCopy(runtime, evaluationId, { shouldKeepVotes: true }),
        }}
        style={styles.banner}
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
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SCREEN_PADDING, marginTop: 12 } });
