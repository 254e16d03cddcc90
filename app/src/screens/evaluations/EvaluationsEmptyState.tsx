import { STARTERS } from '@rankshape/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { getRubricIcon } from '../../components/getRubricIcon';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { RadarIllustration } from '../../components/radar/RadarIllustration';
import { Section } from '../../components/Section';
import { Touchable } from '../../components/Touchable';
import { useIsCompactLayout, useIsLargeText } from '../../hooks/layoutHooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SCREEN_PADDING } from '../../theme';
import { getText } from '../../translations/getText';
import { UnreadableRecordBanners } from './UnreadableRecordBanners';

const SHORTCUT_COUNT = 4;

export function EvaluationsEmptyState(): ReactElement {
  const navigation = useAppNavigation();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeText();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <UnreadableRecordBanners />
      <EmptyState
        illustration={<RadarIllustration size={isCompact ? 112 : 160} />}
        title={getText('evaluations.emptyTitle')}
        message={getText('evaluations.emptyMessage')}
      >
        <Button
          icon="plus"
          label={getText('evaluations.new')}
          onPress={() => navigation.navigate('NewEvaluation', {})}
        />
      </EmptyState>
      <Section title={getText('evaluations.starterShortcuts')}>
        <View style={styles.shortcutGrid}>
          {STARTERS.slice(0, SHORTCUT_COUNT).map((starter) => (
            <Touchable
              key={starter.starterKey}
              aria-label={starter.name}
              onPress={() => navigation.navigate('NewEvaluation', { starterKey: starter.starterKey })}
              style={[styles.shortcut, isLargeText && styles.fullWidth]}
            >
              <Card style={styles.shortcutCard}>
                <IconTile name={getRubricIcon(starter)} />
                <AppText variant="label" style={styles.shrinkingText}>
                  {starter.name}
                </AppText>
              </Card>
            </Touchable>
          ))}
        </View>
      </Section>
      <View style={styles.privacyNote}>
        <Icon name="shield-check-outline" size={16} />
        <AppText variant="caption" color="textSecondary" style={styles.shrinkingText}>
          {getText('evaluations.privacyNote')}
        </AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING, gap: 16 },
  shortcutGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  shortcut: { flexGrow: 1, flexBasis: 160 },
  fullWidth: { flexBasis: '100%' },
  shortcutCard: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10, paddingRight: 2 },
  shrinkingText: { flexShrink: 1 },
  privacyNote: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
