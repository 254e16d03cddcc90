import { isFullyRated, searchItems } from '@rankshape/core';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FilterChip } from '../../../components/FilterChip';
import { IconTile } from '../../../components/IconTile';
import { MIN_SEARCHABLE_COUNT, SearchField } from '../../../components/SearchField';
import { VirtualList } from '../../../components/VirtualList';
import { useParticipantNavigation } from '../../../navigation/useParticipantNavigation';
import type { EvaluationWithRubric } from '../../../store/selectors';
import { getText } from '../../../translations/getText';
import { AddParticipantsFooter } from '../AddParticipantsFooter';
import { NoParticipantsState } from '../NoParticipantsState';
import { ParticipantRow } from './ParticipantRow';

export function ParticipantsSegment({ evaluation, rubric }: EvaluationWithRubric): ReactElement {
  const { participants } = evaluation;
  const { categories } = rubric;
  const [query, setQuery] = useState('');
  const [isIncompleteOnly, setIsIncompleteOnly] = useState(false);
  const { openParticipant } = useParticipantNavigation(evaluation.id, isIncompleteOnly);

  const incompleteParticipants = useMemo(
    () => participants.filter(({ ratings }) => !isFullyRated(categories, ratings)),
    [participants, categories],
  );
  const filteredParticipants = isIncompleteOnly ? incompleteParticipants : participants;
  const visibleParticipants = useMemo(
    () => searchItems(filteredParticipants, query, ({ name }) => name),
    [filteredParticipants, query],
  );

  function clearFilters(): void {
    setQuery('');
    setIsIncompleteOnly(false);
  }

  if (participants.length === 0)
    return <NoParticipantsState evaluationId={evaluation.id} textScope="participants" />;

  const hasQuery = query.trim() !== '';
  const hasFilterControls = participants.length >= MIN_SEARCHABLE_COUNT || hasQuery || isIncompleteOnly;
  const filterControls = (
    <View style={styles.filterControls}>
      <SearchField label={getText('participants.search')} query={query} onChangeQuery={setQuery} />
      <View role="radiogroup" aria-label={getText('participants.filter')} style={styles.chipRow}>
        <FilterChip
          label={getText('participants.filterAll')}
          isSelected={!isIncompleteOnly}
          onPress={() => setIsIncompleteOnly(false)}
        />
        <FilterChip
          label={getText('participants.filterIncomplete', {
            participantCount: incompleteParticipants.length,
          })}
          isSelected={isIncompleteOnly}
          onPress={() => setIsIncompleteOnly(true)}
        />
      </View>
    </View>
  );

  return (
    <>
      <VirtualList
        data={visibleParticipants}
        keyExtractor={(participant) => participant.id}
        renderItem={({ item, index }) => (
          <CardSegment index={index} count={visibleParticipants.length}>
            <ParticipantRow participant={item} categories={categories} onPress={openParticipant} />
          </CardSegment>
        )}
        ListHeaderComponent={hasFilterControls ? filterControls : null}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconTile name={hasQuery ? 'magnify' : 'check-all'} />}
            title={getText(hasQuery ? 'common.noMatches' : 'participants.allRatedTitle')}
            message={
              hasQuery
                ? getText('participants.noMatchesMessage', { query: query.trim() })
                : getText('participants.allRatedMessage')
            }
          >
            <Button variant="secondary" label={getText('participants.showAll')} onPress={clearFilters} />
          </EmptyState>
        }
      />
      <AddParticipantsFooter evaluationId={evaluation.id} />
    </>
  );
}

const styles = StyleSheet.create({
  filterControls: { gap: 6, paddingBottom: 6 },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
