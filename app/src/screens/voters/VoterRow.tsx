import { attachRatings, findLeader, getRatingValues } from '@rankshape/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { MiniRadar } from '../../components/radar/MiniRadar';
import { Touchable } from '../../components/Touchable';
import { ListRow } from '../../list-items/ListRow';
import { formatTimestamp } from '../../sharing/sharingDescriptions';
import type { EvaluationWithRubric } from '../../store/selectors';
import { joinDetails, joinLabel } from '../../translations/descriptions';
import { getText } from '../../translations/getText';
import { type VoterItem } from './voterItems';

interface VoterRowProps extends EvaluationWithRubric {
  voter: VoterItem;
  onPress: (voteId: string) => void;
}

export function VoterRow({ voter, evaluation, rubric, onPress }: VoterRowProps): ReactElement {
  const leader = findLeader(rubric.categories, attachRatings(evaluation.participants, voter.values));
  const time = formatTimestamp(voter.submittedAt);
  const topPick = leader
    ? joinDetails(
        getText('voters.topPick', { name: leader.participant.name }),
        leader.isTied && getText('score.tied'),
      )
    : getText('voters.allSkipped');
  const repeatedLabel = voter.isRepeated && getText('voters.repeated');
  const excludedLabel = voter.isExcluded && getText('voters.excluded');
  return (
    <Touchable
      aria-label={joinLabel(voter.nickname, time, topPick, repeatedLabel, excludedLabel)}
      onPress={() => onPress(voter.id)}
    >
      <ListRow
        leading={
          <View style={voter.isExcluded && styles.excludedChart}>
            <MiniRadar
              values={getRatingValues(rubric.categories, leader?.participant.ratings ?? {})}
              size={44}
              variant="secondary"
            />
          </View>
        }
        overline={time}
        title={voter.nickname}
        titleColor={voter.isExcluded ? 'textSecondary' : 'text'}
        subtitle={topPick}
        subtitleLineCount={2}
        trailing={<Icon name="chevron-right" />}
        badges={
          (voter.isRepeated || voter.isExcluded) && (
            <>
              {repeatedLabel !== false && <Pill icon="account-multiple-outline" label={repeatedLabel} />}
              {excludedLabel !== false && (
                <Pill variant="neutral" icon="eye-off-outline" label={excludedLabel} />
              )}
            </>
          )
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ excludedChart: { opacity: 0.35 } });
