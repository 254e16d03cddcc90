import type { ReactElement } from 'react';
import { GradientHeader } from '../../components/GradientHeader';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { DetailSegment, ScreenProps } from '../../navigation/routes';
import { useEvaluation } from '../../store/hooks';
import { getText } from '../../translations/getText';
import { EvaluationSummary } from './EvaluationSummary';
import { LeaderboardSegment } from './leaderboard/LeaderboardSegment';
import { ParticipantsSegment } from './participants/ParticipantsSegment';
import { TiersSegment } from './tiers/TiersSegment';

const SEGMENTS: DetailSegment[] = ['participants', 'leaderboard', 'tiers'];

export function EvaluationDetailScreen({ navigation, route }: ScreenProps<'EvaluationDetail'>): ReactElement {
  const { evaluationId, segment = 'participants' } = route.params;
  const { evaluation, rubric } = useEvaluation(evaluationId);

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
                source: segment === 'group' ? 'group' : 'owner',
                card: segment === 'tiers' ? 'tierList' : 'topFive',
              })
            }
          />
        </>
      }
    >
      <EvaluationSummary evaluation={evaluation} rubric={rubric} />
      <SegmentedControl
        variant="header"
        options={SEGMENTS.map((value) => ({ value, label: getText(`detail.segments.${value}`) }))}
        selectedValue={segment}
        onSelect={(value) => navigation.setParams({ segment: value })}
      />
    </GradientHeader>
  );

  return (
    <Screen header={header}>
      {segment === 'participants' && <ParticipantsSegment evaluation={evaluation} rubric={rubric} />}
      {segment === 'leaderboard' && <LeaderboardSegment evaluation={evaluation} rubric={rubric} />}
      {segment === 'tiers' && <TiersSegment evaluation={evaluation} rubric={rubric} />}
    </Screen>
  );
}
