import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { RadarIllustration } from '../../components/radar/RadarIllustration';
import { useIsCompactLayout } from '../../hooks/layoutHooks';
import { SCREEN_PADDING } from '../../theme';
import { getText } from '../../translations/getText';
import { AddParticipantsFooter } from './AddParticipantsFooter';

interface NoParticipantsStateProps {
  evaluationId: string;
  /** The translation scope of the title and message. */
  textScope: 'participants' | 'leaderboard';
}

export function NoParticipantsState({ evaluationId, textScope }: NoParticipantsStateProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<RadarIllustration size={isCompact ? 96 : 140} />}
          title={getText(`${textScope}.emptyTitle`)}
          message={getText(`${textScope}.emptyMessage`)}
        />
      </ScrollView>
      <AddParticipantsFooter evaluationId={evaluationId} />
    </>
  );
}

const styles = StyleSheet.create({ content: { padding: SCREEN_PADDING } });
