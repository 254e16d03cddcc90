import type { ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { RadarIllustration } from '../../../components/radar/RadarIllustration';
import { useIsCompactLayout } from '../../../hooks/layoutHooks';
import { getVotingState } from '../../../sharing/shareSelectors';
import { useActiveShare } from '../../../sharing/useActiveShare';
import { useVoteCache } from '../../../sharing/useVoteCache';
import { SCREEN_PADDING, useColors } from '../../../theme';
import { getText } from '../../../translations/getText';

interface GroupEmptyStateProps {
  evaluationId: string;
  header: ReactElement;
  onOpenShareSheet: () => void;
}

/** Shown until a counted vote rates one of the current participants. */
export function GroupEmptyState({
  evaluationId,
  header,
  onOpenShareSheet,
}: GroupEmptyStateProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactLayout();
  const share = useActiveShare(evaluationId);
  const { cache, isLoading } = useVoteCache(evaluationId);
  if (isLoading)
    return (
      <ActivityIndicator aria-label={getText('group.loading')} color={colors.accent} style={styles.spinner} />
    );

  const isOpen = share !== undefined && getVotingState(share) === 'open';
  const scopeWithoutVotes = isOpen ? 'waiting' : 'noVotes';
  const textScope = cache?.votes.length ? 'noScores' : scopeWithoutVotes;
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_PADDING }]}>
      {header}
      <EmptyState
        illustration={<RadarIllustration size={isCompact ? 72 : 140} />}
        title={getText(`group.${textScope}Title`)}
        message={getText(`group.${textScope}Message`)}
      >
        <Button
          variant={isOpen ? 'primary' : 'secondary'}
          icon={isOpen ? 'qrcode' : 'share-variant-outline'}
          label={getText(isOpen ? 'group.showLink' : 'group.manageSharing')}
          onPress={onOpenShareSheet}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: SCREEN_PADDING, gap: 12 }, spinner: { flex: 1 } });
