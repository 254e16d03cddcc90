import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useShowSnackbar } from '../../../modals/SnackbarHost';
import { deleteSharedCopy, updateSharedCopy } from '../../../sharing/shareActions';
import { isShareOutdated } from '../../../sharing/sharedPayload';
import { describeFailure } from '../../../sharing/sharingDescriptions';
import type { ActiveShare } from '../../../storage/shareRecord';
import { useEvaluation, useRuntime } from '../../../store/hooks';
import { SCREEN_PADDING } from '../../../theme';
import { getText } from '../../../translations/getText';

/** Offers to unlink a share that is gone, or to update one that differs from its evaluation. */
export function ShareStatusBanner({ share }: { share: ActiveShare }): ReactElement | null {
  const { evaluationId } = share;
  const runtime = useRuntime();
  const source = useEvaluation(evaluationId);
  const showSnackbar = useShowSnackbar();
  const [updateCopy, isUpdating] = useAsyncAction(async () => {
    const outcome = await updateSharedCopy(runtime, evaluationId);
    showSnackbar({ message: outcome === 'ok' ? getText('sharing.updated') : describeFailure(outcome) });
  });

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
      action={{ label: getText('sharing.update'), onPress: updateCopy, isLoading: isUpdating }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SCREEN_PADDING, marginTop: 12 } });
