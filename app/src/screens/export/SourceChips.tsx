import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '../../components/FilterChip';
import { RESULT_SOURCES, type ResultSource } from '../../export/exportResults';
import { getText } from '../../translations/getText';

interface SourceChipsProps {
  selectedSource: ResultSource;
  onSelect: (source: ResultSource) => void;
}

export function SourceChips({ selectedSource, onSelect }: SourceChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={getText('export.source')} style={styles.chips}>
      {RESULT_SOURCES.map((source) => (
        <FilterChip
          key={source}
          label={getText(`export.sources.${source}`)}
          isSelected={source === selectedSource}
          onPress={() => onSelect(source)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 8,
    marginVertical: -4,
  },
});
