import { toMeanEntries } from '@rankshape/core';
import { useMemo, useState, type ReactElement } from 'react';
import { Sheet } from '../../../modals/Sheet';
import { getText } from '../../../translations/getText';
import { TierList } from '../tiers/TierList';
import type { GroupListProps } from './GroupRanking';
import { GroupResultCard } from './GroupResultCard';

/** The group's tier rows. A chip opens its participant's details in a sheet. */
export function GroupTiers({ results, categories, header }: GroupListProps): ReactElement {
  const [selectedId, setSelectedId] = useState<string>();
  const selectedResult = results.find(({ participant }) => participant.id === selectedId);
  const entries = useMemo(() => toMeanEntries(results), [results]);
  return (
    <>
      <TierList
        entries={entries}
        categories={categories}
        variant="secondary"
        header={header}
        onPress={setSelectedId}
      />
      {selectedResult && (
        <Sheet
          title={getText('group.ratedBy', { count: selectedResult.voterCount })}
          onDismiss={() => setSelectedId(undefined)}
        >
          <GroupResultCard result={selectedResult} categories={categories} isInitiallyExpanded />
        </Sheet>
      )}
    </>
  );
}
