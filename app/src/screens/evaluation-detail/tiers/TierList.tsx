import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { VirtualList } from '../../../components/VirtualList';
import { getText } from '../../../translations/getText';
import { TierBlockRow } from './TierBlockRow';
import { buildTierBlocks, type TierEntry } from './tierBlocks';
import { TierChip, type TierChipProps } from './TierChip';

interface TierListProps extends Omit<TierChipProps, 'entry'> {
  /** In rank order. Each chip draws its participant's `ratings`. */
  entries: TierEntry[];
  header?: ReactElement;
}

export function TierList({ entries, header, ...chipProps }: TierListProps): ReactElement {
  const blocks = useMemo(() => buildTierBlocks(entries), [entries]);
  const unratedCount = entries.filter((entry) => entry.tier === null).length;
  const unratedNote = (
    <AppText variant="caption" color="textSecondary" style={styles.unratedNote}>
      {getText('tiers.unrated', { count: unratedCount })}
    </AppText>
  );
  return (
    <VirtualList
      hasBottomInset
      data={blocks}
      keyExtractor={({ tier, blockIndex }) => `${tier}${blockIndex}`}
      renderItem={({ item }) => (
        <TierBlockRow block={item}>
          {/* Index keys let a recycled block reuse its chips. */}
          {item.entries.map((entry, index) => (
            <TierChip key={index} entry={entry} {...chipProps} />
          ))}
        </TierBlockRow>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={unratedCount > 0 ? unratedNote : null}
    />
  );
}

const styles = StyleSheet.create({ unratedNote: { textAlign: 'center', paddingTop: 4 } });
