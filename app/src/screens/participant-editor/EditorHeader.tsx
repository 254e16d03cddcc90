import type { Category, Participant, RadarLayout, Ratings } from '@rankshape/core';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { GradientHeader } from '../../components/GradientHeader';
import { useIsCompactLayout } from '../../hooks/layoutHooks';
import { describeRatings } from '../../translations/descriptions';
import { getText } from '../../translations/getText';
import { LiveRadar } from './LiveRadar';
import { LiveRank } from './LiveRank';
import { LiveScore } from './LiveScore';
import { NameField } from './NameField';
import { NameMessage } from './NameMessage';
import type { ParticipantDraft } from './participantDraft';

interface EditorHeaderProps {
  draft: ParticipantDraft;
  categories: Category[];
  otherParticipants: Participant[];
  savedRatings: Ratings;
  /** Null collapses the chart to a small one beside the score. */
  chartLayout: RadarLayout | null;
  isSubmitted: boolean;
  nameInputRef: Ref<TextInput>;
}

export function EditorHeader({
  draft,
  categories,
  otherParticipants,
  savedRatings,
  chartLayout,
  isSubmitted,
  nameInputRef,
}: EditorHeaderProps): ReactElement {
  // Above the keyboard on a short screen, the score would cover the note field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const hasRoomForScore = !(useIsCompactLayout() && isKeyboardVisible);

  const score = <LiveScore draft={draft} categories={categories} />;
  const rank = <LiveRank draft={draft} categories={categories} otherParticipants={otherParticipants} />;
  const chart = (
    <View
      accessible
      role="img"
      aria-label={getText('radar.label', { description: describeRatings(categories, savedRatings) })}
    >
      <LiveRadar draft={draft} categories={categories} layout={chartLayout} />
    </View>
  );

  return (
    <GradientHeader
      leaveButton="back"
      title={<NameField draft={draft} caption={chartLayout && rank} ref={nameInputRef} />}
      actions={chartLayout && <View style={styles.titleScore}>{score}</View>}
    >
      <NameMessage draft={draft} otherParticipants={otherParticipants} isSubmitted={isSubmitted} />
      {chartLayout && chart}
      {!chartLayout && hasRoomForScore && (
        <View style={styles.collapsedRow}>
          <View style={styles.collapsedScore}>
            {score}
            {rank}
          </View>
          {chart}
        </View>
      )}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  // Fits "100.0", so that the name does not reflow and move the sliders during a drag.
  titleScore: { minWidth: 136, alignItems: 'flex-end' },
  collapsedRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  collapsedScore: { flex: 1 },
});
