import type { RankedEntry } from '@rankshape/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SeriesMarker } from '../../components/radar/SeriesMarker';
import { ScoreWithTier } from '../../components/ScoreWithTier';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowLayout } from '../../hooks/layoutHooks';
import { Sheet } from '../../modals/Sheet';
import { describePartialRating, describeScore, joinLabel } from '../../translations/descriptions';
import { getText } from '../../translations/getText';
import { ParticipantPicker } from './ParticipantPicker';
import type { Side } from './useComparedPair';

const PICKER_HEIGHT = 440;

interface SideSelectorProps {
  side: Side;
  entry: RankedEntry;
  entries: RankedEntry[];
  categoryCount: number;
  onSelect: (entry: RankedEntry) => void;
}

/** Shows one compared participant, and opens the picker to replace it. */
export function SideSelector({
  side,
  entry,
  entries,
  categoryCount,
  onSelect,
}: SideSelectorProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { participant, score, ratedCategoryCount } = entry;
  const partialRating = describePartialRating(ratedCategoryCount, categoryCount);
  const label = getText('compare.changeParticipant', { name: participant.name, score: describeScore(score) });

  function handleSelect(selectedEntry: RankedEntry): void {
    onSelect(selectedEntry);
    setIsPickerOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={joinLabel(label, partialRating)}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Card style={styles.card}>
          <View style={styles.nameRow}>
            <SeriesMarker variant={side} />
            <AppText variant="label" numberOfLines={2} style={styles.name}>
              {participant.name}
            </AppText>
            <Icon name="chevron-down" size={18} color="text" />
          </View>
          {partialRating !== null && (
            <AppText variant="caption" color="textSecondary">
              {partialRating}
            </AppText>
          )}
          <ScoreWithTier score={score} isLarge={!isNarrow} />
        </Card>
      </Touchable>
      {isPickerOpen && (
        <Sheet
          title={getText('compare.pickerTitle')}
          listHeight={PICKER_HEIGHT}
          onDismiss={() => setIsPickerOpen(false)}
        >
          <ParticipantPicker entries={entries} selectedEntry={entry} onSelect={handleSelect} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: 2, padding: 12, paddingBottom: 8 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1 },
});
