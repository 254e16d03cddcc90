import { formatScore } from '@rankshape/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RadarChart, type RadarSeries } from '../../../components/radar/RadarChart';
import { TierBadge } from '../../../components/TierBadge';
import { CARD_FRAME } from '../../../export/cardFrameLayout';
import { LEGEND, RANKING_ROW, type TopFiveLayout } from '../../../export/topFiveLayout';
import { createThemedStyles, RADII } from '../../../theme';
import { CardName, CardText } from './CardText';

function AxisLegend({ names, rowHeight }: NonNullable<TopFiveLayout['legend']>): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {names.map(({ text, fontSize }, axisIndex) => (
        <View key={axisIndex} style={[styles.legendRow, { height: rowHeight }]}>
          <CardText fontSize={13} color="gradientSeries" style={styles.legendNumber}>
            {axisIndex + 1}
          </CardText>
          <CardText fontSize={fontSize} color="onGradientSecondary" style={styles.legendName}>
            {text}
          </CardText>
        </View>
      ))}
    </View>
  );
}

export function TopFiveBody({ categories, radar, legend, rows }: TopFiveLayout): ReactElement {
  const styles = useStyles();
  const leaderSeries = rows
    .slice(0, 1)
    .map(({ entry }): RadarSeries => ({ ...entry.participant, variant: 'gradient' }));
  return (
    <>
      <View style={styles.chart}>
        <RadarChart categories={categories} layout={radar} series={leaderSeries} />
        {legend && <AxisLegend {...legend} />}
      </View>
      <View>
        {rows.map(({ entry, ...name }, rowIndex) => (
          <View key={entry.participant.id} style={[styles.row, rowIndex === 0 && styles.leaderRow]}>
            <CardText
              fontSize={19}
              color={rowIndex === 0 ? 'gradientSeries' : 'onGradientSecondary'}
              style={styles.rank}
            >
              {entry.rank}
            </CardText>
            <View style={styles.name}>
              <CardName name={name} />
            </View>
            <CardText variant="score" fontSize={23} style={styles.score}>
              {formatScore(entry.score)}
            </CardText>
            <TierBadge tier={entry.tier} size={32} />
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: CARD_FRAME.gap },
  legendRow: { flexDirection: 'row', alignItems: 'center' },
  legendNumber: { width: LEGEND.numberWidth, paddingRight: 8, textAlign: 'right' },
  legendName: { width: LEGEND.nameWidth },
  row: { flexDirection: 'row', alignItems: 'center', height: RANKING_ROW.height, paddingRight: 8 },
  leaderRow: { borderRadius: RADII.card, backgroundColor: colors.gradientSurface },
  rank: { width: 38, textAlign: 'center' },
  name: { width: RANKING_ROW.nameWidth },
  score: { flex: 1, marginRight: 12, textAlign: 'right' },
}));
