import type { Evaluation, Rubric } from '@rankshape/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getRubricIcon } from '../../components/getRubricIcon';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { Touchable } from '../../components/Touchable';
import { ListRow } from '../../list-items/ListRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppStore } from '../../store/hooks';
import { getEvaluationsUsingRubric } from '../../store/selectors';
import { joinDetails, joinLabel } from '../../translations/descriptions';
import { getText } from '../../translations/getText';

/** Copies of one starter share a name, so the evaluation's title distinguishes them. */
function describeUsage([firstEvaluation, ...otherEvaluations]: Evaluation[]): string {
  if (!firstEvaluation) return getText('rubrics.unused');
  return getText('rubrics.usedBy', { title: firstEvaluation.title, count: otherEvaluations.length });
}

interface RubricRowProps {
  rubric: Rubric;
  onOpenOptions: (rubric: Rubric) => void;
}

export const RubricRow = memo(function RubricRow({ rubric, onOpenOptions }: RubricRowProps): ReactElement {
  const navigation = useAppNavigation();
  const usageText = useAppStore((state) => describeUsage(getEvaluationsUsingRubric(state, rubric.id)));
  const categoryCountText = getText('common.categoryCount', { count: rubric.categories.length });
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={joinLabel(rubric.name, categoryCountText, usageText)}
        onPress={() => navigation.navigate('RubricEditor', { mode: 'edit', rubricId: rubric.id })}
        style={styles.content}
      >
        <ListRow
          leading={<IconTile name={getRubricIcon(rubric)} />}
          title={rubric.name}
          subtitle={joinDetails(categoryCountText, usageText)}
          subtitleLineCount={3}
        />
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        label={getText('rubrics.options', { name: rubric.name })}
        onPress={() => onOpenOptions(rubric)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  content: { flex: 1, marginRight: -12 },
});
