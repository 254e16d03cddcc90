import { MAX_WEIGHT } from '@rankshape/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ProportionBar } from '../../components/ProportionBar';
import { WeightSuffix } from '../../components/WeightSuffix';
import { joinLabel } from '../../translations/descriptions';
import { getText } from '../../translations/getText';

interface StarterCategoryRowProps {
  name: string;
  weight: number;
  percentage: number;
}

export function StarterCategoryRow({ name, weight, percentage }: StarterCategoryRowProps): ReactElement {
  const label = joinLabel(
    getText('weights.option', { category: name, weight }),
    getText('weights.percentageOfScore', { percentage }),
  );
  return (
    <View accessible role="group" aria-label={label} style={styles.row}>
      <View style={styles.textRow}>
        <AppText variant="headline" style={styles.name}>
          {name}
          <WeightSuffix weight={weight} />
        </AppText>
        <AppText variant="label" color="textSecondary">
          {getText('weights.percentage', { percentage })}
        </AppText>
      </View>
      <ProportionBar fraction={weight / MAX_WEIGHT} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: 14, paddingTop: 8, paddingBottom: 12 },
  textRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});
