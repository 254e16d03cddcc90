import { findLeader } from '@rankshape/core';
import { useState, type ReactElement } from 'react';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ShareSheet } from '../../modals/share/ShareSheet';
import { ShareStatusBanner } from '../../modals/share/ShareStatusBanner';
import type { DetailSegment, ScreenProps } from '../../navigation/routes';
import { useActiveShare } from '../../sharing/useActiveShare';
import { useVoteCache } from '../../sharing/useVoteCache';
import { useVoteSync } from '../../sharing/useVoteSync';
import { useEvaluation } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { EvaluationSummary } from './EvaluationSummary';
import { GroupSegment } from './group/GroupSegment';
import type { GroupView } from './group/GroupViewChips';
import { LeaderboardSegment } from './leaderboard/LeaderboardSegment';
import { ParticipantsSegment } from './participants/ParticipantsSegment';
import { TiersSegment } from './tiers/TiersSegment';

const OWNER_SEGMENTS: DetailSegment[] = ['participants', 'leaderboard', 'tiers'];
const ALL_SEGMENTS: DetailSegment[] = [...OWNER_SEGMENTS, 'group'];

export function EvaluationDetailScreen({ navigation, route }: ScreenProps<'EvaluationDetail'>): ReactElement {
  const { evaluationId } = route.params;
  const { evaluation, rubric } = useEvaluation(evaluationId);
  const share = useActiveShare(evaluationId);
  const { hasStoredVotes } = useVoteCache(evaluationId);
  const [isShareSheetOpen, setIsShareSheetOpen] = useState(false);
  const [groupView, setGroupView] = useState<GroupView>('ranking');
  const segments = share || hasStoredVotes ? ALL_SEGMENTS : OWNER_SEGMENTS;
  const segment = segments.find((value) => value === route.params.segment) ?? 'participants';
  const isShowingTiers = segment === 'tiers' || (segment === 'group' && groupView === 'tiers');
  const sync = useVoteSync(evaluationId, segment === 'group' || isShareSheetOpen);

  const header = (
    <GradientHeader
      leaveButton="back"
      actions={
        <>
          <IconButton
            variant="header"
            icon="pencil-outline"
            label={getText('evaluationForm.editTitle')}
            onPress={() => navigation.navigate('EditEvaluation', { evaluationId })}
          />
          <IconButton
            variant="header"
            icon="image-outline"
            label={getText('detail.export')}
            onPress={() =>
              navigation.navigate('Export', {
                evaluationId,
                source:
                  segment !== 'group' && findLeader(rubric.categories, evaluation.participants)
                    ? 'owner'
                    : 'group',
                card: isShowingTiers ? 'tierList' : 'topFive',
              })
            }
          />
          <IconButton
            variant="header"
            icon="share-variant-outline"
            label={getText('sharing.share')}
            onPress={() => setIsShareSheetOpen(true)}
          />
        </>
      }
    >
      <EvaluationSummary evaluation={evaluation} rubric={rubric} />
      <SegmentedControl
        variant="header"
        options={segments.map((value) => ({ value, label: getText(`detail.segments.${value}`) }))}
        selectedValue={segment}
        onSelect={(value) => navigation.setParams({ segment: value })}
      />
    </GradientHeader>
  );

  return (
    <Screen header={header}>
      {share && segment !== 'group' && <ShareStatusBanner share={share} isPinned />}
      {segment === 'participants' && <ParticipantsSegment evaluation={evaluation} rubric={rubric} />}
      {segment === 'leaderboard' && <LeaderboardSegment evaluation={evaluation} rubric={rubric} />}
      {segment === 'tiers' && <TiersSegment evaluation={evaluation} rubric={rubric} />}
      {segment === 'group' && (
        <GroupSegment
          evaluation={evaluation}
          rubric={rubric}
          sync={sync}
          view={groupView}
          onSelectView={setGroupView}
          onOpenShareSheet={() => setIsShareSheetOpen(true)}
        />
      )}
      {isShareSheetOpen && (
        <ShareSheet evaluationId={evaluationId} onDismiss={() => setIsShareSheetOpen(false)} />
      )}
    </Screen>
  );
}
