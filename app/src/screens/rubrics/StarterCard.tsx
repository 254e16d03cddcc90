import type { Starter } from '@rankshape/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { getRubricIcon } from '../../components/getRubricIcon';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppStore } from '../../store/hooks';
import { isStarterNew } from '../../store/seenStarters';
import { joinLabel } from '../../translations/descriptions';
import { getText } from '../../translations/getText';

const LISTED_CATEGORY_COUNT = 3;

function summarizeCategories({ categories }: Starter): string {
  const names = categories.slice(0, LISTED_CATEGORY_COUNT).map((category) => category.name);
  return getText('rubrics.categorySummary', {
    names: names.join(', '),
    count: categories.length - names.length,
  });
}

export function StarterCard({ starter }: { starter: Starter }): ReactElement {
  const { starterKey, name } = starter;
  const navigation = useAppNavigation();
  const isNew = useAppStore((state) => isStarterNew(state, starterKey));
  const badge = getText('evaluationForm.newStarter');
  const summary = summarizeCategories(starter);
  return (
    <Touchable
      aria-label={joinLabel(name, isNew && badge, summary)}
      onPress={() => navigation.navigate('StarterPreview', { starterKey })}
      style={styles.touchTarget}
    >
      <Card style={styles.card}>
        <View style={styles.iconRow}>
          <IconTile name={getRubricIcon(starter)} />
          {isNew && <Pill label={badge} />}
        </View>
        <AppText variant="headline">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flexGrow: 1 },
  card: { flexGrow: 1, padding: 12 },
  iconRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: 8,
  },
});
