import { searchItems, type RankedEntry } from '@rankshape/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/Card';
import { ScoreWithTier } from '../../components/ScoreWithTier';
import { MIN_SEARCHABLE_COUNT, SearchField } from '../../components/SearchField';
import { Touchable } from '../../components/Touchable';
import { VirtualList } from '../../components/VirtualList';
import { ListRow } from '../../list-items/ListRow';
import { RadioIcon } from '../../components/RadioIcon';
import { createThemedStyles, SCREEN_PADDING } from '../../theme';
import { describeScore, joinLabel } from '../../translations/descriptions';
import { getText } from '../../translations/getText';

interface ParticipantPickerProps {
  entries: RankedEntry[];
  selectedEntry: RankedEntry;
  onSelect: (entry: RankedEntry) => void;
}

export function ParticipantPicker({
  entries,
  selectedEntry,
  onSelect,
}: ParticipantPickerProps): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const visibleEntries = searchItems(entries, query, (entry) => entry.participant.name);

  return (
    <>
      {entries.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.search}>
          <SearchField label={getText('participants.search')} query={query} onChangeQuery={setQuery} />
        </View>
      )}
      <VirtualList
        hasBottomInset
        data={visibleEntries}
        keyExtractor={(entry) => entry.participant.id}
        renderItem={({ item, index }) => (
          <CardSegment index={index} count={visibleEntries.length}>
            <Touchable
              role="radio"
              aria-checked={item === selectedEntry}
              aria-label={joinLabel(item.participant.name, describeScore(item.score))}
              onPress={() => onSelect(item)}
              style={item === selectedEntry && styles.selectedRow}
            >
              <ListRow
                leading={<RadioIcon isSelected={item === selectedEntry} />}
                title={item.participant.name}
                trailing={<ScoreWithTier score={item.score} />}
              />
            </Touchable>
          </CardSegment>
        )}
        ListEmptyComponent={
          <AppText color="textSecondary">
            {getText('participants.noMatchesMessage', { query: query.trim() })}
          </AppText>
        }
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  search: { paddingHorizontal: SCREEN_PADDING },
  selectedRow: { backgroundColor: colors.accentSurface },
}));
