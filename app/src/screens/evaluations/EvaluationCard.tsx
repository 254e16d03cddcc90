import { findLeader, getRatingValues } from '@rankshape/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import { getRubricIcon } from '../../components/getRubricIcon';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { MiniRadar } from '../../components/radar/MiniRadar';
import { ScoreWithTier } from '../../components/ScoreWithTier';
import { useIsNarrowLayout } from '../../hooks/layoutHooks';
import { ListRow } from '../../list-items/ListRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getVotingState, type VotingState } from '../../sharing/shareSelectors';
import { useActiveShare } from '../../sharing/useActiveShare';
import { useEvaluation } from '../../store/hooks';
import { describeScore, describeScoreDetails, joinDetails, joinLabel } from '../../translations/descriptions';
import { getText } from '../../translations/getText';
import { SwipeToDeleteRow } from './SwipeToDeleteRow';

const BADGE_ICONS: Record<VotingState, IconName> = {
  open: 'link-variant',
  closed: 'lock-outline',
  gone: 'link-variant-off',
};

function ShareBadge({ state }: { state: VotingState }): ReactElement {
  return (
    <Pill
      variant={state === 'open' ? 'accent' : 'neutral'}
      icon={BADGE_ICONS[state]}
      label={getText(`sharing.badges.${state}`)}
    />
  );
}

interface EvaluationCardProps {
  evaluationId: string;
  onRequestDelete: (evaluationId: string) => void;
}

export const EvaluationCard = memo(function EvaluationCard({
  evaluationId,
  onRequestDelete,
}: EvaluationCardProps): ReactElement {
  const navigation = useAppNavigation();
  const { evaluation, rubric } = useEvaluation(evaluationId);
  const share = useActiveShare(evaluationId);
  const isNarrow = useIsNarrowLayout();
  const votingState = share && getVotingState(share);
  const badge = votingState && <ShareBadge state={votingState} />;
  const { title, participants } = evaluation;
  const leader = findLeader(rubric.categories, participants);
  const subtitle = joinDetails(
    rubric.name,
    getText('common.participantCount', { count: participants.length }),
  );
  const leaderCaption =
    leader &&
    joinDetails(getText('evaluations.leader'), describeScoreDetails(leader, rubric.categories.length));
  const leaderLabel =
    leader && joinLabel(leaderCaption, leader.participant.name, describeScore(leader.score));
  const isGroupOnly = !leader && share !== undefined;
  const ratingHintKey = participants.length === 0 ? 'evaluations.noParticipants' : 'evaluations.noRatings';

  return (
    <View style={styles.item}>
      <SwipeToDeleteRow
        itemId={evaluationId}
        label={joinLabel(
          title,
          subtitle,
          votingState && getText(`sharing.badges.${votingState}`),
          leaderLabel,
        )}
        onPress={() =>
          navigation.navigate('EvaluationDetail', {
            evaluationId,
            segment: isGroupOnly ? 'group' : 'participants',
          })
        }
        onDelete={() => onRequestDelete(evaluationId)}
      >
        <CardGroup>
          <ListRow
            leading={<IconTile name={getRubricIcon(rubric)} />}
            title={title}
            subtitle={subtitle}
            trailing={!isNarrow && badge}
            badges={isNarrow && badge}
          />
          {leader ? (
            <ListRow
              leading={
                <MiniRadar
                  values={getRatingValues(rubric.categories, leader.participant.ratings)}
                  size={44}
                />
              }
              overline={leaderCaption}
              title={leader.participant.name}
              trailing={<ScoreWithTier score={leader.score} />}
            />
          ) : (
            <AppText variant="caption" color="textSecondary" style={styles.hint}>
              {getText(isGroupOnly ? 'evaluations.groupOnly' : ratingHintKey)}
            </AppText>
          )}
        </CardGroup>
      </SwipeToDeleteRow>
    </View>
  );
});

const styles = StyleSheet.create({ item: { paddingBottom: 12 }, hint: { padding: 14 } });
