import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChip } from '../../../components/FilterChip';
import { getText } from '../../../translations/getText';

const GROUP_VIEWS = ['ranking', 'tiers'] as const;

export type GroupView = (typeof GROUP_VIEWS)[number];

export interface GroupViewChipsProps {
  view: GroupView;
  onSelectView: (view: GroupView) => void;
}

export function GroupViewChips({ view, onSelectView }: GroupViewChipsProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={getText('group.view')} style={styles.row}>
      {GROUP_VIEWS.map((value) => (
        <FilterChip
          key={value}
          label={getText(`group.views.${value}`)}
          isSelected={value === view}
          onPress={() => onSelectView(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingVertical: 8 },
});
