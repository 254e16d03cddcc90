import { attachRatings, rankParticipants } from '@rankshape/core';
import type { ReactElement } from 'react';
import { Card, CardGroup } from '../../components/Card';
import { ScoreWithTier } from '../../components/ScoreWithTier';
import { Section } from '../../components/Section';
import { ActionRow } from '../../list-items/ActionRow';
import { ListRow } from '../../list-items/ListRow';
import { RankNumber } from '../../list-items/RankNumber';
import { Sheet } from '../../modals/Sheet';
import { formatTimestamp } from '../../sharing/sharingDescriptions';
import { setVoteExcluded } from '../../sharing/voteCacheActions';
import { useRuntime } from '../../store/hooks';
import type { EvaluationWithRubric } from '../../store/selectors';
import { describeScoreDetails, joinDetails } from '../../translations/descriptions';
import { getText } from '../../translations/getText';
import { type VoterItem } from './voterItems';

interface VoterSheetProps extends EvaluationWithRubric {
  voter: VoterItem;
  onDismiss: () => void;
}

export function VoterSheet({ voter, evaluation, rubric, onDismiss }: VoterSheetProps): ReactElement {
  const { id, nickname, submittedAt, isExcluded } = voter;
  const runtime = useRuntime();
  const entries = rankParticipants(rubric.categories, attachRatings(evaluation.participants, voter.values));
  return (
    <Sheet title={nickname} onDismiss={onDismiss}>
      <Card>
        <ActionRow
          icon={isExcluded ? 'eye-outline' : 'eye-off-outline'}
          title={getText(isExcluded ? 'voters.include' : 'voters.exclude')}
          subtitle={getText(isExcluded ? 'voters.includeDetail' : 'voters.excludeDetail')}
          onPress={() => setVoteExcluded(runtime, evaluation.id, id, !isExcluded)}
        />
      </Card>
      <Section title={joinDetails(getText('voters.scores'), formatTimestamp(submittedAt))}>
        <CardGroup>
          {entries.map(({ participant, rank, score, isTied, ratedCategoryCount }) => (
            <ListRow
              key={participant.id}
              leading={<RankNumber rank={rank} />}
              title={participant.name}
              subtitle={joinDetails(
                score === null && getText('voters.skipped'),
                describeScoreDetails({ isTied, ratedCategoryCount }, rubric.categories.length),
              )}
              trailing={<ScoreWithTier score={score} isAccessible />}
            />
          ))}
        </CardGroup>
      </Section>
    </Sheet>
  );
}
