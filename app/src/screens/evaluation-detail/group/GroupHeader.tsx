import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { DiscardVotesDialog } from '../../../modals/share/DiscardVotesDialog';
import { ShareStatusBanner } from '../../../modals/share/ShareStatusBanner';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { describeVoteCount } from '../../../sharing/sharingDescriptions';
import { useActiveShare } from '../../../sharing/useActiveShare';
import { useVoteCache } from '../../../sharing/useVoteCache';
import type { VoteSync } from '../../../sharing/useVoteSync';
import { discardVotes } from '../../../sharing/voteCacheActions';
import { useRuntime } from '../../../store/hooks';
import { MAX_PINNED_FONT_SCALE } from '../../../theme';
import { getText } from '../../../translations/getText';
import { RefreshButton } from './RefreshButton';
import { SyncLine } from './SyncLine';

/** The vote count, which opens the voter list, and the sync state. */
export function GroupHeader({ evaluationId, sync }: { evaluationId: string; sync: VoteSync }): ReactElement {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  const share = useActiveShare(evaluationId);
  const { cache, unreadableReason } = useVoteCache(evaluationId);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <View style={styles.header}>
      {share && <ShareStatusBanner share={share} />}
      {unreadableReason && (
        <Banner
          icon="alert-outline"
          message={getText(`group.unreadable.${unreadableReason}`)}
          action={{ label: getText('discardVotes.action'), onPress: () => setIsConfirmingDiscard(true) }}
        />
      )}
      <View style={styles.row}>
        <Touchable
          accessibilityHint={getText('group.showVoters')}
          onPress={() => navigation.navigate('Voters', { evaluationId })}
          style={styles.summary}
        >
          <View style={styles.countRow}>
            <AppText variant="title" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} style={styles.count}>
              {describeVoteCount(cache)}
            </AppText>
            <Icon name="chevron-right" />
          </View>
          <SyncLine share={share} cache={cache} lastOutcome={sync.lastOutcome} />
        </Touchable>
        {share && <RefreshButton sync={sync} />}
        {!share && cache && (
          <IconButton
            variant="muted"
            icon="trash-can-outline"
            label={getText('discardVotes.confirm')}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
      </View>
      {isConfirmingDiscard && (
        <DiscardVotesDialog
          message={getText('discardVotes.message')}
          onConfirm={() => discardVotes(runtime, evaluationId)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  summary: { flex: 1 },
  countRow: { flexDirection: 'row', alignItems: 'center' },
  count: { flexShrink: 1 },
});
