import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardGroup } from '../../components/Card';
import { GradientHeader } from '../../components/GradientHeader';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SCREEN_PADDING } from '../../theme';
import { getText } from '../../translations/getText';
import { AboutCard } from './AboutCard';
import { DeleteSection } from './DeleteSection';
import { RestoreRow } from './RestoreRow';
import { SaveBackupRow } from './SaveBackupRow';

export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<GradientHeader title={getText('tabs.Settings')} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <AboutCard />
        <Section title={getText('settings.backupSection')}>
          <CardGroup>
            <SaveBackupRow />
            <RestoreRow />
          </CardGroup>
          <AppText variant="caption" color="textSecondary">
            {getText('backup.linkWarning')}
          </AppText>
        </Section>
        <DeleteSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: SCREEN_PADDING, gap: 16 } });
